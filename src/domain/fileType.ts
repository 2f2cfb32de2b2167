export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

export const ATTACHMENT_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/webp',
] as const;

export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

export const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/webp': 'webp',
};

/** PDF readers accept a header anywhere in this many leading bytes. */
export const SIGNATURE_BYTE_COUNT = 1024;

const HEIC_BRANDS = /heic|heix|heim|heis|hevc|hevx/;

/** Identifies a file by its leading bytes. Returns null for an unsupported type. */
export function detectFileType(bytes: Uint8Array): AttachmentMimeType | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));

  if (head.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (head.startsWith('RIFF') && head.startsWith('WEBP', 8)) return 'image/webp';
  // The `ftyp` box lists its brands, and its length is in the fourth byte.
  if (head.startsWith('ftyp', 4)) {
    return HEIC_BRANDS.test(head.slice(8, head.charCodeAt(3))) ? 'image/heic' : null;
  }
  // A header on its own line: a ZIP file that contains a PDF also contains the characters.
  return /(^|^\xef\xbb\xbf|[\r\n])\s*%PDF-\d/.test(head) ? 'application/pdf' : null;
}

export function findFileExtension(mimeType: string): string | null {
  const knownType = ATTACHMENT_MIME_TYPES.find((type) => type === mimeType);
  return knownType ? FILE_EXTENSIONS[knownType] : null;
}
