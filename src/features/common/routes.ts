import { type Href, router } from 'expo-router';

import type { OpenDeadline } from '@/domain/deadline';

/** A deadline opens its request, or its communication if it has no request. */
export function getDeadlineHref(deadline: Pick<OpenDeadline, 'requestId' | 'ownerId'>): Href {
  return deadline.requestId
    ? `/request/${deadline.requestId}`
    : `/communication/${deadline.ownerId}`;
}

/** Goes to the Timeline when there is no previous screen, as after a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
