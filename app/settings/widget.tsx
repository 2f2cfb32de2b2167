export { WidgetHelpScreen as default } from '@/features/widget/WidgetHelpScreen';
