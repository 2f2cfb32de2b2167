import { type Archive, MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEGABYTES } from '@/domain/archive';
import { strings } from '@/i18n';

import { TransferError } from './TransferError';

/** Returns the content of an archive file. Refuses to make one that import would refuse. */
export function encodeArchive(archive: Archive): Uint8Array {
  const bytes = new TextEncoder().encode(JSON.stringify(archive, null, 2));
  if (bytes.length > MAX_ARCHIVE_BYTES) {
    throw new TransferError(strings.export.archiveTooLarge(MAX_ARCHIVE_MEGABYTES));
  }
  return bytes;
}
