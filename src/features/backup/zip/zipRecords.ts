import type { ByteSource } from './byteSource';
import { ZipError } from './ZipError';

/** Signatures and fixed sizes from section 4.3 of the ZIP specification (APPNOTE.TXT). */
export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + length > source.size) {
    throw new ZipError('damaged', `${length} bytes at offset ${offset} are outside the file.`);
  }
  return source.read(offset, length);
}

/** Reads the fixed part of a record and checks its signature. */
export async function readRecord(
  source: ByteSource,
  offset: number,
  record: { signature: number; size: number },
): Promise<DataView> {
  const view = createView(await readRange(source, offset, record.size));
  if (view.getUint32(0, true) !== record.signature) {
    throw new ZipError('damaged', `The record at offset ${offset} has a wrong signature.`);
  }
  return view;
}

export async function hasZipSignature(source: ByteSource): Promise<boolean> {
  if (source.size < 4) return false;
  const signature = createView(await source.read(0, 4)).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}
