export { RootNavigator as default } from '@/startup/RootNavigator';

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
