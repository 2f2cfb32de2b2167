import { randomUUID } from 'node:crypto';

import { readArchive } from '@/database/archiveExport';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { importFile } from '@/features/backup/importFile';

import { createFakeClock } from '../dev/clock.fake';
import { createFakeFileStore } from '../dev/fileStore.fake';
import { createFakeKeyValueStore } from '../dev/keyValueStore.fake';
import { createMemoryDatabaseFile } from '../dev/node/databaseFile';
import { createTestDatabase } from './createTestDatabase';
import { injectDatabaseFaults } from './faults/injectDatabaseFaults';

/** An empty installation, with shortcuts for exporting from it and importing into it. */
export async function createTransferFixture(createId: () => string = randomUUID) {
  const clock = createFakeClock();
  const databaseFile = injectDatabaseFaults(createMemoryDatabaseFile());
  const dependencies = {
    clock,
    createId,
    databaseFile,
    database: await createTestDatabase({ clock, createId, databaseFile }),
    fileStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
  };
  const { database, fileStore } = dependencies;

  async function cacheFile(content: Uint8Array | string): Promise<string> {
    const uri = fileStore.createTemporaryUri('picked');
    await fileStore.write(uri, content);
    return uri;
  }

  async function importContent(content: Uint8Array | string) {
    return importFile(dependencies, await cacheFile(content));
  }

  return {
    ...dependencies,
    cacheFile,
    importContent,
    importJson: (json: unknown) => importContent(JSON.stringify(json)),
    readArchive: () => database.read(readArchive),
    exportArchive: async () => encodeArchive(await database.read(readArchive)),
  };
}

export type TransferFixture = Awaited<ReturnType<typeof createTransferFixture>>;
