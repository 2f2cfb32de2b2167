export { RecentlyDeletedScreen as default } from '@/features/deletion/RecentlyDeletedScreen';
