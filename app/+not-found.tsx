export { UnknownLinkScreen as default } from '@/features/widget/UnknownLinkScreen';
