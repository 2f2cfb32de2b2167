import { createFakeServices } from '../dev/createFakeServices';
import { createMemoryDatabaseFile } from '../dev/node/databaseFile';
import { injectDatabaseFaults } from './faults/injectDatabaseFaults';

export function createTestServices() {
  return {
    ...createFakeServices(),
    databaseFile: injectDatabaseFaults(createMemoryDatabaseFile()),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
