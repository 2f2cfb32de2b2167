export { UnknownLinkScreen as default } from '@/features/navigation/UnknownLinkScreen';
