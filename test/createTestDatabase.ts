import { randomUUID } from 'node:crypto';

import { type DatabaseOptions, openDatabase } from '@/database/openDatabase';

import { createFakeClock } from '../dev/clock.fake';
import { createMemoryDatabaseFile } from '../dev/node/databaseFile';

/** An empty database of a Pro user, on 2027-01-11 at 10:00 in New York unless overridden. */
export function createTestDatabase(options: Partial<DatabaseOptions> = {}) {
  return openDatabase({
    databaseFile: createMemoryDatabaseFile(),
    clock: createFakeClock(),
    createId: randomUUID,
    isPro: async () => true,
    ...options,
  });
}
