import type { Attachment } from '@/domain/attachment';

/** The PDF library holds every exhibit, and then the whole packet, in memory. */
export const MAX_PACKET_MEGABYTES = 40;
export const MAX_PACKET_BYTES = MAX_PACKET_MEGABYTES * 1024 * 1024;

export class PacketTooLargeError extends Error {
  constructor(readonly byteCount: number) {
    super(`The exhibits total ${byteCount} bytes, over MAX_PACKET_BYTES (${MAX_PACKET_BYTES})`);
  }
}

/** A missing file adds nothing to the packet. */
export function countExhibitBytes(attachments: Attachment[]): number {
  return attachments.reduce((total, { localPath, bytes }) => total + (localPath ? bytes : 0), 0);
}
