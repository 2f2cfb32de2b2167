import { Directory, File, Paths } from 'expo-file-system';

import { createFileStore } from './fileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const fileStore = createFileStore();

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function writeCacheFile(directoryName: string): File {
  new Directory(Paths.cache, directoryName).create();
  const file = new File(Paths.cache, directoryName, 'copy.pdf');
  file.write('letter');
  return file;
}

test('stored files are under the records directory', () => {
  expect(fileStore.getStoredUri('a.pdf')).toBe(`${Paths.document.uri}records/attachments/a.pdf`);
});

test.each(['../onrecord.db', '..', '', '%2e%2e'])('refuses the localPath "%s"', (localPath) => {
  expect(() => fileStore.getStoredUri(localPath)).toThrow('single path segment');
});

test('two temporary URIs with one name differ', () => {
  expect(fileStore.createTemporaryUri('a.pdf')).not.toBe(fileStore.createTemporaryUri('a.pdf'));
});

test('a write creates the directory', async () => {
  await fileStore.write(fileStore.getStoredUri('a.pdf'), 'letter');

  expect(await fileStore.listStored()).toEqual(['a.pdf']);
});

test('nothing is listed before the first write', async () => {
  expect(await fileStore.listStored()).toEqual([]);
});

test('a missing file has no size', async () => {
  expect(await fileStore.getSize(fileStore.getStoredUri('a.pdf'))).toBeNull();
});

test('removing a missing file succeeds', async () => {
  await expect(fileStore.remove(fileStore.getStoredUri('a.pdf'))).resolves.toBeUndefined();
});

test('a move replaces the destination', async () => {
  const storedUri = fileStore.getStoredUri('a.pdf');
  await fileStore.write(storedUri, 'old');

  await fileStore.move(writeCacheFile('Print').uri, storedUri);

  expect(await fileStore.readText(storedUri)).toBe('letter');
});

test('a move onto itself keeps the file', async () => {
  const { uri } = writeCacheFile('Print');

  await fileStore.move(uri, uri);

  expect(await fileStore.readText(uri)).toBe('letter');
});

test('chunks that were written can be read at an offset', async () => {
  const uri = fileStore.createTemporaryUri('backup.zip');
  const writer = await fileStore.openWriter(uri);
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3, 4));
  await writer.close();

  const reader = await fileStore.openReader(uri);

  expect([...(await reader.read(1, 10))]).toEqual([2, 3, 4]);
});

test.each(['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print', 'Temporary'])(
  'clearing the cache removes the copies in %s',
  async (directoryName) => {
    const file = writeCacheFile(directoryName);

    await fileStore.clearCache();

    expect(file.exists).toBe(false);
  },
);

test('clearing the cache leaves the files of other libraries', async () => {
  const file = writeCacheFile('Fonts');

  await fileStore.clearCache();

  expect(file.exists).toBe(true);
});
