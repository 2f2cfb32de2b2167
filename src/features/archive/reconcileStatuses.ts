import { selectFields } from '@/database/archiveTables';
import type { Session } from '@/database/database';
import { type ArchiveCollections, type ArchiveRecord, listArchivedFields } from '@/domain/archive';
import { createLookup } from '@/domain/groupBy';

import type { ParsedArchive } from './incomingRecord';
import { findLastChange, inferStatusChange } from './inferStatusChange';
import { moveOutcomesLast } from './moveOutcomesLast';

type Collections = Pick<ArchiveCollections, 'requests' | 'statusChanges'>;

function createRequestLookup<Item extends { requestId: string }>(items: Item[]) {
  return createLookup(items, ({ requestId }) => requestId);
}

function selectAll<Name extends keyof Collections>(session: Session, collection: Name) {
  return selectFields<ArchiveRecord<Name>>(session, collection, listArchivedFields(collection));
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/**
 * Returns the requests and status changes of `writes`, adjusted so that the status of each request
 * agrees with its merged history.
 */
export async function reconcileStatuses(
  session: Session,
  { collections }: ParsedArchive,
  writes: Collections,
): Promise<Collections> {
  const localRequests = indexById(await selectAll(session, 'requests'));
  const localChanges = await selectAll(session, 'statusChanges');
  const mergedChanges = indexById([...localChanges, ...writes.statusChanges]);
  const listLocalChanges = createRequestLookup(localChanges);
  const listMergedChanges = createRequestLookup([...mergedChanges.values()]);
  const listIncomingChanges = createRequestLookup(
    collections.statusChanges.map(({ record }) => record),
  );
  const listIncomingDenials = createRequestLookup(collections.denials.map(({ record }) => record));
  const requests = indexById(writes.requests);
  const statusChanges = indexById(writes.statusChanges);

  for (const { record: incoming } of collections.requests) {
    const { id } = incoming;
    const local = localRequests.get(id);
    const written = requests.get(id);
    const history = listMergedChanges(id);
    const incomingChange = findLastChange(listIncomingChanges(id));

    if (written && !incomingChange) {
      const change = inferStatusChange(written, listIncomingDenials(id), history, session.timeZone);
      if (change) statusChanges.set(change.id, change);
    } else if (local && incomingChange) {
      const outcomes = moveOutcomesLast(history, [listLocalChanges(id), listIncomingChanges(id)]);
      for (const outcome of outcomes) statusChanges.set(outcome.id, outcome);
      const status = (outcomes.at(-1) ?? findLastChange(history))?.status;
      const newerChange = written ? incomingChange : findLastChange(listLocalChanges(id));
      if (!status || status === newerChange?.status) continue;
      // The older copy made or undid the last change, so it holds the matching approval period.
      const { approvedFrom, approvedUntil } = written ? local : incoming;
      requests.set(id, { ...(written ?? local), status, approvedFrom, approvedUntil });
    }
  }
  return { requests: [...requests.values()], statusChanges: [...statusChanges.values()] };
}
