import { deleteRecord } from '@/database/deletionBatch';
import { createBackup } from '@/features/backup/createBackup';
import { importFile } from '@/features/backup/importFile';
import { readSettings } from '@/services/settings';

import { addRecordTree } from '../addRecordTree';
import { createTransferFixture, type TransferFixture } from '../createTransferFixture';
import { dumpDatabase } from '../dumpDatabase';
import { expectAtomicity } from './expectAtomicity';
import { injectStatementFault } from './injectDatabaseFaults';
import { injectFileFault } from './injectFileFault';

const TREATMENT_COUNT = 13;

type InjectFault = (app: TransferFixture, stepIndex: number) => () => boolean;

const faults: Record<string, InjectFault> = {
  database: ({ databaseFile }, stepIndex) => injectStatementFault(databaseFile, stepIndex),
  file: ({ fileStore }, stepIndex) => injectFileFault(fileStore, stepIndex),
};

async function readState({ database, fileStore, keyValueStore }: TransferFixture) {
  return {
    rows: await dumpDatabase(database),
    storedPaths: await fileStore.listStored(),
    cachedUris: fileStore.listCached(),
    settings: await readSettings(keyValueStore),
  };
}

function expectAtomicTransfer(
  app: TransferFixture,
  injectFault: InjectFault,
  operation: () => Promise<unknown>,
) {
  return expectAtomicity({
    injectFault: (stepIndex) => injectFault(app, stepIndex),
    operation,
    readState: () => readState(app),
  });
}

jest.setTimeout(120_000);

describe.each(Object.entries(faults))('a %s failure at any step of', (_kind, injectFault) => {
  let source: TransferFixture;
  let destination: TransferFixture;

  // The destination holds the first treatment in Recently Deleted, without its file.
  beforeEach(async () => {
    [source, destination] = [await createTransferFixture(), await createTransferFixture()];
    const { treatment } = await addRecordTree(source.database);
    await destination.importContent(await source.exportArchive());
    await destination.database.write((session) => deleteRecord(session, 'treatment', treatment));
    for (let count = 1; count < TREATMENT_COUNT; count += 1) await addRecordTree(source.database);
    await source.fileStore.write(source.fileStore.getStoredUri('letter.pdf'), 'letter');
  });

  test('importing an archive changes nothing', async () => {
    const uri = await destination.cacheFile(await source.exportArchive());

    await expectAtomicTransfer(destination, injectFault, () => importFile(destination, uri));

    expect((await destination.readArchive()).treatments).toHaveLength(TREATMENT_COUNT);
  });

  test('restoring a backup changes nothing', async () => {
    const backup = await createBackup(source);
    const uri = await destination.cacheFile(await source.fileStore.readBytes(backup.uri));

    await expectAtomicTransfer(destination, injectFault, () => importFile(destination, uri));

    expect(await destination.fileStore.listStored()).toHaveLength(TREATMENT_COUNT);
  });

  test('creating a backup leaves no file and no date', async () => {
    await expectAtomicTransfer(source, injectFault, () => createBackup(source));

    expect(source.fileStore.listCached()).toHaveLength(1);
  });
});
