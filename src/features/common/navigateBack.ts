import { router } from 'expo-router';

/** Goes to the Timeline when there is no previous screen, as after a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
