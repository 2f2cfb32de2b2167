import type * as z from 'zod';

import { readLocalRecords } from '@/database/archiveImport';
import type { Session } from '@/database/database';
import { type ArchiveRecord, type Collection, COLLECTION_SCHEMAS } from '@/domain/archive';

import type { Comparison } from './classifyRecords';
import type { IncomingRecord, JsonObject } from './incomingRecord';
import { parseRecord } from './recordErrors';

/** These describe the stored file, which an import never replaces. */
const FILE_FIELDS = ['mimeType', 'bytes', 'pages'];

function mergeFields(incoming: IncomingRecord, local: ArchiveRecord & JsonObject): ArchiveRecord {
  const presentEntries = Object.entries(incoming.record).filter(
    ([field]) => field in incoming.json && !(local.localPath && FILE_FIELDS.includes(field)),
  );
  const merged = { ...local, ...Object.fromEntries(presentEntries) };
  // A date of the file and a kept local date can be out of order.
  const schema: z.ZodType = COLLECTION_SCHEMAS[incoming.collection];
  parseRecord(schema, merged, { ...incoming, json: merged });
  return merged;
}

/** Returns copies of the records to write: the new ones, and the newer ones over local values. */
export async function mergeRecords(
  session: Session,
  collection: Collection,
  incomingRecords: readonly IncomingRecord[],
  comparisons: ReadonlyMap<string, Comparison>,
): Promise<ArchiveRecord[]> {
  const newerIds = [...comparisons.keys()].filter((id) => comparisons.get(id) === 'newer');
  const localRecords = await readLocalRecords(session, collection, newerIds);

  const records: ArchiveRecord[] = [];
  for (const incoming of incomingRecords) {
    const { id } = incoming.record;
    const localRecord = localRecords.get(id);
    if (localRecord) records.push(mergeFields(incoming, localRecord));
    else if (comparisons.get(id) === 'absent_locally') records.push({ ...incoming.record });
  }
  return records;
}
