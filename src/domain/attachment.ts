import * as z from 'zod';

import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  SHORT_TEXT_LIMIT,
} from './fieldSchemas';
import { findFileExtension } from './fileType';
import { OWNER_TYPES, type RecordMetadata } from './record';

/** The metadata of an attachment, which is all that an archive holds of it. */
export const attachmentSchema = z.object({
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idSchema,
  fileName: createRequiredTextSchema(255),
  mimeType: createRequiredTextSchema(SHORT_TEXT_LIMIT),
  bytes: z.int().nonnegative(),
  pages: z
    .int()
    .positive()
    .nullish()
    .transform((pageCount) => pageCount ?? null),
  addedAt: instantSchema,
});

export type AttachmentFields = z.output<typeof attachmentSchema> & {
  /** Relative to the attachment directory. Null while the file is missing. */
  localPath: string | null;
  /** Relative path of an image of the first page, where one exists. */
  thumbnailPath: string | null;
  /** For search only. Null until recognition has been attempted. */
  recognizedText: string | null;
};
export type Attachment = AttachmentFields & RecordMetadata;

/** Where a file goes: to a new attachment of the owner, or to `attachmentId`, whose file is missing. */
export const attachmentTargetSchema = attachmentSchema
  .pick({ ownerType: true, ownerId: true })
  .extend({ attachmentId: idSchema.optional() });
export type AttachmentTarget = z.output<typeof attachmentTargetSchema>;

export const MAX_DISPLAY_NAME_LENGTH = 200;

const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|heic|heif|webp)$/i;

/** Returns `fileName` without its extension, unless nothing else is left. */
export function getDisplayName(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION, '').trim() || fileName;
}

/** Returns a file name for `name` whose extension matches `mimeType`, if that is a known type. */
export function createAttachmentName(name: string, mimeType: string): string {
  const displayName = getDisplayName(name.replace(/\p{Cc}/gu, ' '))
    .slice(0, MAX_DISPLAY_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '');
  const extension = findFileExtension(mimeType);
  return extension ? `${displayName}.${extension}` : displayName;
}

export function isImage({ mimeType }: Pick<Attachment, 'mimeType'>): boolean {
  return mimeType.startsWith('image/');
}
