import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { CHUNK_SIZE, type ChunkHandler, createMemorySource } from './byteSource';
import { createZipWriter } from './createZipWriter';
import { listZipEntries } from './listZipEntries';
import { readZipEntryBytes } from './readZipEntry';
import { createView } from './zipRecords';

const MAX_SIZE = 4 * CHUNK_SIZE;

async function writeZip(entries: Record<string, string>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter((chunk) => void chunks.push(chunk), new Date(2027, 0, 11));
  for (const [name, text] of Object.entries(entries)) {
    await writer.addEntry(name, createMemorySource(strToU8(text)));
  }
  await writer.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

async function readZip(bytes: Uint8Array, onChunk?: ChunkHandler): Promise<Record<string, string>> {
  const source = createMemorySource(bytes);
  const entries: Record<string, string> = {};
  for (const entry of await listZipEntries(source)) {
    entries[entry.name] = strFromU8(await readZipEntryBytes(source, entry, MAX_SIZE, onChunk));
  }
  return entries;
}

test('reads back empty, multi-chunk and non-ASCII entries', async () => {
  const entries = { 'empty.txt': '', 'long.txt': 'ab≥'.repeat(100_000), 'отказ.txt': 'no' };

  expect(await readZip(await writeZip(entries))).toEqual(entries);
});

test('writes a ZIP that another reader opens', async () => {
  const bytes = await writeZip({ 'files/a.txt': 'letter' });

  expect(unzipSync(bytes)).toEqual({ 'files/a.txt': strToU8('letter') });
});

test('reads an entry whose content holds ZIP signatures', async () => {
  const entries = { 'a.pdf': `PK\x03\x04${'x'.repeat(40)}PK\x07\x08PK\x01\x02PK\x05\x06` };

  expect(await readZip(await writeZip(entries))).toEqual(entries);
});

test('reads deflated entries', async () => {
  const text = Array.from({ length: 100_000 }, (_, index) => index).join();

  expect(await readZip(zipSync({ 'a.txt': strToU8(text) }))).toEqual({ 'a.txt': text });
});

test('stops reading an entry when onChunk rejects', async () => {
  const bytes = await writeZip({ 'a.txt': 'x'.repeat(MAX_SIZE) });
  const onChunk = jest.fn().mockRejectedValue(new Error('cancelled'));

  await expect(readZip(bytes, onChunk)).rejects.toThrow('cancelled');

  expect(onChunk).toHaveBeenCalledTimes(1);
});

test('reads a ZIP64 directory', async () => {
  const names = Array.from({ length: 65_536 }, (_, index) => [`${index}`, '']);
  const bytes = await writeZip(Object.fromEntries(names));

  expect(await listZipEntries(createMemorySource(bytes))).toHaveLength(65_536);
}, 60_000);

test('rejects a truncated file', async () => {
  const bytes = await writeZip({ 'a.txt': 'letter' });

  await expect(readZip(bytes.subarray(0, -10))).rejects.toMatchObject({ code: 'damaged' });
});

test('rejects an entry with a changed byte', async () => {
  const bytes = await writeZip({ 'a.txt': 'letter' });
  bytes[Buffer.from(bytes).indexOf('letter')] = 0;

  await expect(readZip(bytes)).rejects.toMatchObject({ code: 'damaged' });
});

test('rejects a changed name in the central directory', async () => {
  const bytes = await writeZip({ 'a.txt': 'letter' });
  bytes[Buffer.from(bytes).lastIndexOf('a.txt')] = 0;

  await expect(readZip(bytes)).rejects.toMatchObject({ code: 'damaged' });
});

test('rejects an entry that inflates past the limit despite its declared size', async () => {
  const bytes = zipSync({ 'a.txt': new Uint8Array(MAX_SIZE + 1) });
  createView(bytes).setUint32(Buffer.from(bytes).indexOf('PK\x01\x02') + 24, 10, true);

  await expect(readZip(bytes)).rejects.toMatchObject({ code: 'entry_too_large' });
});

test('rejects an encrypted entry', async () => {
  const bytes = zipSync({ 'a.txt': strToU8('letter') });
  createView(bytes).setUint16(Buffer.from(bytes).indexOf('PK\x01\x02') + 8, 1, true);

  await expect(readZip(bytes)).rejects.toMatchObject({ code: 'unsupported' });
});
