import * as z from 'zod';

import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  SHORT_TEXT_LIMIT,
} from './fieldSchemas';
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
