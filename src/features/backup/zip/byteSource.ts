/** Random access to bytes that need not fit in memory. */
export interface ByteSource {
  size: number;
  /** Resolves with fewer than `length` bytes only at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type ChunkHandler = (chunk: Uint8Array) => Promise<void> | void;

export const CHUNK_SIZE = 256 * 1024;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
