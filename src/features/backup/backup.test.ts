import { createHash, randomBytes } from 'node:crypto';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { getRecord } from '@/database/records';
import { listTimelinePage } from '@/database/timeline';
import { MAX_ARCHIVE_BYTES } from '@/domain/archive';
import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';
import { CancelledError, type TaskOptions } from '@/features/archive/progress';
import { readSettings } from '@/services/settings';

import { addAttachment, addRequest, addTreatment } from '../../../test/builders';
import { createTransferFixture, type TransferFixture } from '../../../test/createTransferFixture';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { createBackup } from './createBackup';
import { applyImport, previewImport } from './importFile';
import { readImportFile } from './readImportFile';

const LETTER_BYTES = new Uint8Array(randomBytes(600_000));

let source: TransferFixture;
let destination: TransferFixture;
let attachmentId: string;
let fileEntryName: string;

beforeEach(async () => {
  [source, destination] = [await createTransferFixture(), await createTransferFixture()];
  const ownerId = await addRequest(source.database, await addTreatment(source.database));
  const file = { localPath: 'letter.pdf', recognizedText: 'Формуляр exception' };
  attachmentId = await addAttachment(source.database, { ownerType: 'request', ownerId }, file);
  fileEntryName = `files/${attachmentId}/Denial letter.pdf`;
  await source.fileStore.write(source.fileStore.getStoredUri('letter.pdf'), LETTER_BYTES);
});

async function createBackupBytes(): Promise<Uint8Array> {
  return source.fileStore.readBytes((await createBackup(source)).uri);
}

async function readAttachedFile({ database, fileStore }: TransferFixture): Promise<Uint8Array> {
  const attachment = await database.read((session) =>
    getRecord(session, 'attachment', attachmentId),
  );
  return fileStore.readBytes(fileStore.getStoredUri(attachment.localPath ?? ''));
}

const getHash = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function cancelAt(fraction: number): TaskOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress >= fraction && controller.abort(),
  };
}

describe('creating a backup', () => {
  test('writes an ordinary ZIP with the archive, the files and their text', async () => {
    const entryNames = Object.keys(unzipSync(await createBackupBytes()));

    expect(entryNames).toEqual(['archive.json', fileEntryName, `text/${attachmentId}.txt`]);
  });

  test('records when it was created', async () => {
    await createBackup(source);

    const { lastBackupAt } = await readSettings(source.keyValueStore);
    expect(lastBackupAt).toBe(source.clock.getNow().toISOString());
  });

  test('counts a lost file and goes on', async () => {
    await source.fileStore.remove(source.fileStore.getStoredUri('letter.pdf'));

    expect((await createBackup(source)).missingFileCount).toBe(1);
  });

  test('leaves no file and no date when cancelled', async () => {
    await expect(createBackup(source, cancelAt(0.3))).rejects.toThrow(CancelledError);

    expect(source.fileStore.listCached()).toEqual([]);
    expect((await readSettings(source.keyValueStore)).lastBackupAt).toBeNull();
  });

  test('says how much space a full phone needs', async () => {
    source.fileStore.setMode('full');

    await expect(createBackup(source)).rejects.toThrow(/1 MB more free space/);
  });
});

describe('restoring a backup', () => {
  test('gives the same records', async () => {
    await destination.importContent(await createBackupBytes());

    expect(await destination.readArchive()).toEqual(await source.readArchive());
  });

  test('gives files with equal hashes', async () => {
    await destination.importContent(await createBackupBytes());

    expect(getHash(await readAttachedFile(destination))).toBe(getHash(LETTER_BYTES));
  });

  test('makes the recognized text searchable', async () => {
    await destination.importContent(await createBackupBytes());

    const { events } = await destination.database.read((session) =>
      listTimelinePage(session, { searchText: 'формуляр' }),
    );
    expect(events).toHaveLength(1);
  });

  test('fills in the files that a JSON import left missing', async () => {
    await destination.importContent(await source.exportArchive());

    await destination.importContent(await createBackupBytes());

    expect(getHash(await readAttachedFile(destination))).toBe(getHash(LETTER_BYTES));
  });

  test('has nothing to do on the phone that made it', async () => {
    const result = await source.importContent(await createBackupBytes());

    expect(result.hasChanges).toBe(false);
    expect(await source.fileStore.listStored()).toEqual(['letter.pdf']);
  });

  test('accepts a backup that was unzipped and zipped again in a directory', async () => {
    const entries = unzipSync(await createBackupBytes());
    const finderEntry = { [`files/${attachmentId}/.DS_Store`]: strToU8('Finder') };

    await destination.importContent(zipSync({ 'Onrecord backup': { ...entries, ...finderEntry } }));

    expect(getHash(await readAttachedFile(destination))).toBe(getHash(LETTER_BYTES));
  });

  test('never stores a file under an entry name', async () => {
    const entries = unzipSync(await createBackupBytes());

    await destination.importContent(zipSync({ ...entries, '../onrecord.db': strToU8('other') }));

    expect(await destination.fileStore.listStored()).toEqual([
      expect.stringMatching(/^[\da-f-]{36}\.pdf$/),
    ]);
  });

  test.each([0.3, 0.95])('changes nothing when cancelled at %d', async (fraction) => {
    const contentBefore = await dumpDatabase(destination.database);
    const uri = await destination.cacheFile(await createBackupBytes());
    const preview = await previewImport(destination, await readImportFile(destination, uri));

    const result = applyImport(destination, preview, cancelAt(fraction));

    await expect(result).rejects.toThrow(CancelledError);
    expect(await dumpDatabase(destination.database)).toEqual(contentBefore);
    expect(await destination.fileStore.listStored()).toEqual([]);
  });

  const replaceEntry = (bytes: Uint8Array, name: string, size: number) =>
    zipSync({ ...unzipSync(bytes), [name]: [new Uint8Array(size), { level: 1 }] });

  test.each<[string, (bytes: Uint8Array) => Uint8Array, RegExp]>([
    ['a truncated ZIP', (bytes) => bytes.subarray(0, 300_000), /cut off or damaged/],
    ['a damaged file', (bytes) => bytes.fill(0, 300_000, 300_100), /cut off or damaged/],
    ['another ZIP', () => zipSync({ 'a.txt': strToU8('a') }), /no archive\.json/],
    [
      'an oversized archive',
      (bytes) => replaceEntry(bytes, 'archive.json', MAX_ARCHIVE_BYTES + 1),
      /too large/,
    ],
    [
      'an oversized file',
      (bytes) => replaceEntry(bytes, fileEntryName, MAX_ATTACHMENT_BYTES + 1),
      /too large/,
    ],
  ])(
    'rejects %s with its cause, and changes nothing',
    async (_description, damageBackup, message) => {
      const contentBefore = await dumpDatabase(destination.database);

      const result = destination.importContent(damageBackup(await createBackupBytes()));

      await expect(result).rejects.toThrow(message);
      expect(await dumpDatabase(destination.database)).toEqual(contentBefore);
      expect(await destination.fileStore.listStored()).toEqual([]);
    },
    60_000,
  );
});
