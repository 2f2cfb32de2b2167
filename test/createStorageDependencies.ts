import { createFakeClock } from '../dev/clock.fake';
import { createFakeFileStore } from '../dev/fileStore.fake';
import { createMemoryDatabaseFile } from '../dev/node/databaseFile';
import { createTestDatabase } from './createTestDatabase';
import { injectDatabaseFaults } from './faults/injectDatabaseFaults';

/** An empty database and file store that load without React Native. */
export async function createStorageDependencies() {
  const clock = createFakeClock();
  const databaseFile = injectDatabaseFaults(createMemoryDatabaseFile());
  const database = await createTestDatabase({ clock, databaseFile });
  return { clock, databaseFile, database, fileStore: createFakeFileStore() };
}

export type StorageDependencies = Awaited<ReturnType<typeof createStorageDependencies>>;
