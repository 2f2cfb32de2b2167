export { TabNavigator as default } from '@/features/navigation/TabNavigator';
