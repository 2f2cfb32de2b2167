import type { DeadlineKind } from '@/domain/deadline';

import type { JsonObject, RecordSource } from './incomingRecord';

function inferDeadlineKind(reminder: JsonObject, request?: JsonObject): DeadlineKind {
  switch (reminder.ownerType) {
    case 'denial':
      return 'appeal_deadline';
    case 'case':
      return 'case_due';
    case 'communication':
      return 'follow_up';
    default:
      return request?.approvedUntil === reminder.dueOn ? 'approval_end' : 'decision_due';
  }
}

/** `deadlineKind` is optional in a file. Fills it in, in place, from the reminder's owner. */
export function addDeadlineKinds(sources: readonly RecordSource[]): void {
  const requestsById = new Map<unknown, JsonObject>();
  for (const { collection, json } of sources) {
    if (collection === 'requests') requestsById.set(json.id, json);
    if (collection === 'reminders') {
      json.deadlineKind ??= inferDeadlineKind(json, requestsById.get(json.ownerId));
    }
  }
}
