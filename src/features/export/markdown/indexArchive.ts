import type { Archive, ArchiveRecord } from '@/domain/archive';
import { getCalendarDate, type Instant } from '@/domain/calendarDate';
import { groupBy } from '@/domain/groupBy';
import { isLiveChange } from '@/domain/statusChange';

function createLookup<Item extends ArchiveRecord>(items: Item[], getKey: (item: Item) => string) {
  const itemsByAge = [...items].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const groups = groupBy(itemsByAge, getKey);
  return (parentId: string) => groups.get(parentId) ?? [];
}

/** Returns functions that list the children of a record, oldest first. */
export function indexArchive(archive: Archive, timeZone: string) {
  return {
    timeZone,
    getDate: (instant: Instant) => getCalendarDate(instant, timeZone),
    listRequests: createLookup(archive.requests, ({ treatmentId }) => treatmentId),
    listStatusChanges: createLookup(
      archive.statusChanges.filter(isLiveChange),
      ({ requestId }) => requestId,
    ),
    listDenials: createLookup(archive.denials, ({ requestId }) => requestId),
    listCases: createLookup(archive.cases, ({ requestId }) => requestId),
    /** For a treatment, lists the communications that have no request. */
    listCommunications: createLookup(
      archive.communications,
      ({ requestId, treatmentId }) => requestId ?? treatmentId,
    ),
    listReferences: createLookup(archive.references, ({ ownerId }) => ownerId),
    listAttachments: createLookup(archive.attachments, ({ ownerId }) => ownerId),
  };
}

export type ArchiveIndex = ReturnType<typeof indexArchive>;
