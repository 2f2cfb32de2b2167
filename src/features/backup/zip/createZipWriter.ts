import { Zip, ZipPassThrough } from 'fflate';

import { CHUNK_SIZE, type ByteSource, type ChunkHandler } from './byteSource';

export interface ZipWriter {
  /** Copies `source` one chunk at a time and calls `onChunk` after each. */
  addEntry(name: string, source: ByteSource, onChunk?: ChunkHandler): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Entries are stored, not deflated: PDFs and images are compressed already. */
export function createZipWriter(writeChunk: ChunkHandler, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      if (chunk.length > 0) await writeChunk(chunk);
    }
  }

  return {
    async addEntry(name, source, onChunk) {
      const entry = new ZipPassThrough(name);
      entry.mtime = modifiedAt;
      zip.add(entry);
      for (let offset = 0; offset < source.size; offset += CHUNK_SIZE) {
        const chunk = await source.read(offset, Math.min(CHUNK_SIZE, source.size - offset));
        entry.push(chunk);
        await flushChunks();
        await onChunk?.(chunk);
      }
      entry.push(new Uint8Array(0), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
