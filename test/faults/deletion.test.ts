import { deleteRecord } from '@/database/deletionBatch';
import { restoreBatchWithinCaps } from '@/database/deletionRestore';
import { deleteAllData, purgeBatches } from '@/features/deletion/purgeRecords';

import { addRecordTree } from '../addRecordTree';
import { createStorageDependencies } from '../createStorageDependencies';
import { dumpDatabase } from '../dumpDatabase';
import { expectAtomicity } from './expectAtomicity';
import { injectStatementFault } from './injectDatabaseFaults';

/** One live treatment, and its deleted denial with a stored file. */
async function createFixture() {
  const dependencies = await createStorageDependencies();
  const { database, fileStore } = dependencies;
  const ids = await addRecordTree(database);
  await fileStore.write(fileStore.getStoredUri('letter.pdf'), 'content');
  const batchId = await database.write((session) => deleteRecord(session, 'denial', ids.denial));
  return { ...dependencies, ids, batchId };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function readState({ database, fileStore }: Fixture) {
  return { rows: await dumpDatabase(database), files: await fileStore.listStored() };
}

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  [
    'delete',
    ({ database, ids }) =>
      database.write((session) => deleteRecord(session, 'treatment', ids.treatment)),
  ],
  [
    'restore',
    ({ database, batchId }) =>
      database.write((session) => restoreBatchWithinCaps(session, batchId)),
  ],
  ['purge', (fixture) => purgeBatches(fixture, [fixture.batchId])],
  ['delete all data', (fixture) => deleteAllData(fixture)],
])('%s changes no row and no file when any statement fails', async (_name, runOperation) => {
  const fixture = await createFixture();

  await expectAtomicity({
    injectFault: (index) => injectStatementFault(fixture.databaseFile, index),
    operation: () => runOperation(fixture),
    readState: () => readState(fixture),
    hasCleanupSteps: true,
  });
});
