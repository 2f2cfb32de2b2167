// npx tsx dev/scripts/freezeFixtures.ts OUTPUT_DIRECTORY
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readArchive } from '@/database/archiveExport';
import { openDatabase } from '@/database/openDatabase';
import { createReminder } from '@/database/reminders';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { createBackup } from '@/features/backup/createBackup';

import { createRandom } from '../benchmark/random';
import { createFakeClock } from '../clock.fake';
import { createFakeFileStore } from '../fileStore.fake';
import { createFakeKeyValueStore } from '../keyValueStore.fake';
import { createDiskDatabaseFile } from '../node/databaseFile';
import { loadSampleRecords } from '../sampleRecords';
import { loadSampleFiles } from '../samples/loadSampleFiles';
import { SAMPLE_IDS } from '../samples/sampleIds';

const ID_SEED = 1;

/** Writes the sample records as an archive, a backup and a database of the current version. */
async function freezeFixtures(outputDirectory: string, databasePath: string): Promise<void> {
  const clock = createFakeClock();
  const fileStore = createFakeFileStore();
  const database = await openDatabase({
    clock,
    createId: createRandom(ID_SEED).createId,
    databaseFile: createDiskDatabaseFile(databasePath),
    isPro: async () => true,
  });
  await database.write(async (session) => {
    await loadSampleRecords(session);
    const deadline = { ownerId: SAMPLE_IDS.adalimumabDenial, kind: 'appeal_deadline' } as const;
    await createReminder(session, { deadline, leadDays: 3 });
  });
  await loadSampleFiles({ database, fileStore });

  const archiveBytes = encodeArchive(await database.read(readArchive));
  const keyValueStore = createFakeKeyValueStore();
  const backup = await createBackup({ clock, database, fileStore, keyValueStore });
  await database.close();

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'archive.json'), archiveBytes);
  await writeFile(path.join(outputDirectory, 'backup.zip'), await fileStore.readBytes(backup.uri));
  await copyFile(databasePath, path.join(outputDirectory, 'onrecord.db'));
}

async function main(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory) throw new Error('Expected the argument OUTPUT_DIRECTORY');
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'onrecord-fixtures-'));
  try {
    await freezeFixtures(outputDirectory, path.join(temporaryDirectory, 'onrecord.db'));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

void main(process.argv[2]);
