import type { Archive, ArchiveRecord } from '@/domain/archive';
import { getCalendarDate, type Instant } from '@/domain/calendarDate';
import { createLookup } from '@/domain/groupBy';
import { isLiveChange } from '@/domain/statusChange';

function createSortedLookup<Item extends ArchiveRecord>(
  items: Item[],
  getKey: (item: Item) => string,
) {
  const itemsByAge = [...items].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return createLookup(itemsByAge, getKey);
}

/** Returns functions that list the children of a record, oldest first. */
export function indexArchive(archive: Archive, timeZone: string) {
  return {
    timeZone,
    getDate: (instant: Instant) => getCalendarDate(instant, timeZone),
    listRequests: createSortedLookup(archive.requests, ({ treatmentId }) => treatmentId),
    listStatusChanges: createSortedLookup(
      archive.statusChanges.filter(isLiveChange),
      ({ requestId }) => requestId,
    ),
    listDenials: createSortedLookup(archive.denials, ({ requestId }) => requestId),
    listCases: createSortedLookup(archive.cases, ({ requestId }) => requestId),
    /** For a treatment, lists the communications that have no request. */
    listCommunications: createSortedLookup(
      archive.communications,
      ({ requestId, treatmentId }) => requestId ?? treatmentId,
    ),
    listReferences: createSortedLookup(archive.references, ({ ownerId }) => ownerId),
    listAttachments: createSortedLookup(archive.attachments, ({ ownerId }) => ownerId),
  };
}

export type ArchiveIndex = ReturnType<typeof indexArchive>;
