import { Inflate, ZipPassThrough } from 'fflate';

import { CHUNK_SIZE, type ByteSource, type ChunkHandler } from './byteSource';
import type { ZipEntry } from './listZipEntries';
import { ZipError } from './ZipError';
import { readRange } from './zipRecords';

const STORED = 0;
const DEFLATED = 8;

/** Deflate expands by up to about 1,000 times, so this bounds one inflated chunk to 16 MB. */
const DEFLATED_CHUNK_SIZE = 16 * 1024;

/**
 * Passes the content of `entry` to `onChunk`. The size and the CRC are known to be right only
 * when the promise resolves, so the caller must discard the chunks if it rejects.
 */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  maxSize: number,
  onChunk: ChunkHandler,
): Promise<void> {
  assertReadable(entry, maxSize);
  const isDeflated = entry.compressionMethod === DEFLATED;
  const chunkSize = isDeflated ? DEFLATED_CHUNK_SIZE : CHUNK_SIZE;
  const inflateChunk = isDeflated ? createInflater(entry) : null;

  // fflate exposes its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  for (let offset = 0; offset < entry.compressedSize; offset += chunkSize) {
    const length = Math.min(chunkSize, entry.compressedSize - offset);
    const input = await readRange(source, entry.dataOffset + offset, length);
    const isLast = offset + length === entry.compressedSize;
    for (const chunk of inflateChunk?.(input, isLast) ?? [input]) {
      checksum.push(chunk);
      assertWithinLimit(entry, checksum.size, maxSize);
      await onChunk(chunk);
    }
  }

  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.size || checksum.crc !== entry.crc) {
    throw new ZipError('damaged', `Entry "${entry.name}" does not match its size and CRC.`);
  }
}

export async function readZipEntryBytes(
  source: ByteSource,
  entry: ZipEntry,
  maxSize: number,
  onChunk?: ChunkHandler,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await readZipEntry(source, entry, maxSize, async (chunk) => {
    chunks.push(chunk);
    await onChunk?.(chunk);
  });

  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  for (const chunk of chunks.splice(0)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function assertReadable(entry: ZipEntry, maxSize: number) {
  if (entry.isEncrypted || ![STORED, DEFLATED].includes(entry.compressionMethod)) {
    throw new ZipError('unsupported', `Entry "${entry.name}" is neither stored nor deflated.`);
  }
  assertWithinLimit(entry, entry.size, maxSize);
}

function assertWithinLimit(entry: ZipEntry, size: number, maxSize: number) {
  if (size > maxSize) {
    throw new ZipError('entry_too_large', `Entry "${entry.name}" exceeds ${maxSize} bytes.`);
  }
}

function createInflater(entry: ZipEntry) {
  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));

  return (input: Uint8Array, isLast: boolean): Uint8Array[] => {
    try {
      inflate.push(input, isLast);
    } catch {
      throw new ZipError('damaged', `Entry "${entry.name}" is not a valid deflate stream.`);
    }
    return inflatedChunks.splice(0);
  };
}
