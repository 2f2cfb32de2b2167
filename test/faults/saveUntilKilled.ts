// Child process of processKill.test.ts. Prints the id of each denial once its save has resolved.
import { writeSync } from 'node:fs';

import { createDiskDatabaseFile } from '../../dev/node/databaseFile';
import { addDenial, addRequest, addTreatment } from '../builders';
import { createTestDatabase } from '../createTestDatabase';

const MAX_SAVE_COUNT = 5000;

async function saveUntilKilled(databasePath: string): Promise<void> {
  const database = await createTestDatabase({ databaseFile: createDiskDatabaseFile(databasePath) });
  const treatmentId = await addTreatment(database);
  for (let saveIndex = 0; saveIndex < MAX_SAVE_COUNT; saveIndex += 1) {
    const requestId = await addRequest(database, treatmentId);
    const denialId = await addDenial(database, requestId, {
      originalWording: 'Denied. '.repeat(2000),
    });
    writeSync(process.stdout.fd, `${denialId}\n`);
  }
}

void saveUntilKilled(String(process.argv[2]));
