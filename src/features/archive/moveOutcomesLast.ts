import type { ArchiveRecord } from '@/domain/archive';
import { getNextInstant } from '@/domain/calendarDate';
import { isOutcomeStatus } from '@/domain/requestStatus';
import { isLiveChange } from '@/domain/statusChange';

import { findLastChange } from './inferStatusChange';

type History = readonly ArchiveRecord<'statusChanges'>[];

function hasChange(history: History, id: string): boolean {
  return history.some((change) => change.id === id);
}

/**
 * One phone can record Submitted or Pending after another recorded a decision or a withdrawal, but
 * no transition leads back from those. Returns the outcomes that the last change overrides in
 * `mergedHistory` without knowing them, with a `createdAt` that orders them after it.
 */
export function moveOutcomesLast(mergedHistory: History, sourceHistories: History[]): History {
  const lastChange = findLastChange(mergedHistory);
  if (!lastChange || isOutcomeStatus(lastChange.status)) return [];

  const lastChangeSources = sourceHistories.filter((history) => hasChange(history, lastChange.id));
  const outcomes = mergedHistory
    .filter((change) => isLiveChange(change) && isOutcomeStatus(change.status))
    .filter(({ id }) => !lastChangeSources.some((history) => hasChange(history, id)))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  let { createdAt } = lastChange;
  return outcomes.map((outcome) => {
    createdAt = getNextInstant(createdAt, createdAt);
    // One millisecond carries the order to the other phone, and an undo there still wins.
    const updatedAt = getNextInstant(outcome.updatedAt, outcome.updatedAt);
    return { ...outcome, createdAt, updatedAt };
  });
}
