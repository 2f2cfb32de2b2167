import { selectFields } from '@/database/archiveTables';
import type { Session } from '@/database/database';
import { type ArchiveCollections, type ArchiveRecord, listArchivedFields } from '@/domain/archive';
import { groupBy } from '@/domain/groupBy';

import type { Classification } from './classifyRecords';
import type { ParsedArchive } from './incomingRecord';
import { inferStatusChange } from './inferStatusChange';

type StatusChange = ArchiveRecord<'statusChanges'>;

/**
 * A history is part of its request, so the newer request decides which changes it holds. A union
 * by id would bring back a change that the user undid, and an undone approval would then close
 * an open appeal deadline.
 */
export async function planHistory(
  session: Session,
  archive: ParsedArchive,
  { comparisons }: Classification,
  writes: ArchiveCollections,
): Promise<{ changes: StatusChange[]; replacedChangeIds: string[] }> {
  const fields = listArchivedFields('statusChanges');
  const localChanges = await selectFields<StatusChange>(session, 'statusChanges', fields);
  const localHistories = groupBy(localChanges, ({ requestId }) => requestId);
  const incomingDenials = groupBy(
    archive.collections.denials
      .map(({ record }) => record)
      .filter(({ id }) => comparisons.denials.has(id)),
    ({ requestId }) => requestId,
  );
  const requestIdsWithHistory = new Set(
    archive.collections.statusChanges.map(({ record }) => record.requestId),
  );

  const changes = writes.statusChanges.filter(
    ({ id, requestId }) =>
      comparisons.statusChanges.get(id) === 'newer' ||
      comparisons.requests.get(requestId) !== 'older',
  );
  const replacedChangeIds: string[] = [];

  for (const request of writes.requests) {
    const history = localHistories.get(request.id) ?? [];
    if (requestIdsWithHistory.has(request.id)) {
      const absentChanges = history.filter(({ id }) => !comparisons.statusChanges.has(id));
      // An undo keeps the first change, so a history with none in common has undone nothing.
      const isSameHistory = absentChanges.length < history.length;
      if (isSameHistory) replacedChangeIds.push(...absentChanges.map(({ id }) => id));
    } else {
      const denials = incomingDenials.get(request.id) ?? [];
      const change = inferStatusChange(request, denials, history, session.timeZone);
      if (change) changes.push(change);
    }
  }
  return { changes, replacedChangeIds };
}
