import type { OpenDeadline } from '@/domain/deadline';

/** A deadline opens its request, or its communication if it has no request. */
export function getDeadlinePath(deadline: Pick<OpenDeadline, 'requestId' | 'ownerId'>): string {
  return deadline.requestId
    ? `/request/${deadline.requestId}`
    : `/communication/${deadline.ownerId}`;
}
