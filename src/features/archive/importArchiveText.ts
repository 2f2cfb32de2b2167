import type { Database } from '@/database/database';

import { applyImportPlan } from './applyImportPlan';
import { parseArchive } from './parseArchive';
import { type OutcomeCounts, planImport } from './planImport';

/** Imports a JSON archive without a preview. Throws `TransferError` and changes nothing if bad. */
export function importArchiveText(database: Database, text: string): Promise<OutcomeCounts> {
  return database.write(async (session) => {
    const plan = await planImport(session, await parseArchive(text, session));
    await applyImportPlan(session, plan);
    return plan.counts;
  });
}
