import { TransferError } from '@/features/archive/TransferError';
import { strings } from '@/i18n';
import type { ChunkReader, ChunkWriter, FileStore } from '@/services/fileStore';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export async function runWithReader<Result>(
  fileStore: FileStore,
  uri: string,
  operation: (reader: ChunkReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStore.openReader(uri);
  try {
    return await operation(reader);
  } finally {
    await reader.close();
  }
}

export async function runWithWriter(
  fileStore: FileStore,
  uri: string,
  operation: (writer: ChunkWriter) => Promise<void>,
): Promise<void> {
  const writer = await fileStore.openWriter(uri);
  try {
    await operation(writer);
  } finally {
    await writer.close();
  }
}

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const shortfall = byteCount - (await fileStore.getFreeByteCount());
  if (shortfall > 0) {
    const megabytes = Math.ceil(shortfall / BYTES_PER_MEGABYTE);
    throw new TransferError(strings.backup.errors.notEnoughSpace(megabytes));
  }
}
