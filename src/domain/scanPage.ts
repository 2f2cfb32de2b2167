import * as z from 'zod';

export const SCAN_LONG_EDGE = 2000;

const sizeSchema = z.object({ width: z.number(), height: z.number() });

const pageEditsSchema = z.object({
  rotation: z.literal([0, 90, 180, 270]),
  /** In fractions of the rotated photo. */
  crop: sizeSchema.extend({ x: z.number(), y: z.number() }),
});

const scanPageSchema = z.object({
  /** The photo as taken, kept so that a crop can be widened again. It identifies the page. */
  photoPath: z.string(),
  /** Only the aspect ratio is that of the photo. */
  photoSize: sizeSchema,
  edits: pageEditsSchema,
  /** The photo with `edits` applied, downscaled to `SCAN_LONG_EDGE`. */
  imagePath: z.string(),
  imageSize: sizeSchema,
});

export const scanPagesSchema = z.array(scanPageSchema);

export type PageEdits = z.output<typeof pageEditsSchema>;
export type ScanPage = z.output<typeof scanPageSchema>;

export function listPagePaths(pages: readonly ScanPage[]): string[] {
  return pages.flatMap((page) => [page.photoPath, page.imagePath]);
}
