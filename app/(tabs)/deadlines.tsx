export { DeadlinesScreen as default } from '@/features/deadlines/DeadlinesScreen';
