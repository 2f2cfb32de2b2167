import sharp from 'sharp';

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'] as const;

/** A white image whose top left quarter is black, which shows how it was turned or mirrored. */
export async function createMarkedImage(width = 60, height = 80) {
  const mark = { width: width / 2, height: height / 2, channels: 3, background: 'black' } as const;
  const image = sharp({ create: mark }).extend({
    right: width / 2,
    bottom: height / 2,
    background: 'white',
  });
  return sharp(await image.png().toBuffer());
}

/** Describes the stored pixels of an image, ignoring its EXIF orientation. */
export async function inspectMarkedImage(bytes: Uint8Array) {
  const { width, height } = await sharp(bytes).metadata();
  const quarters = await sharp(bytes).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return {
    width,
    height,
    markedCorner: CORNERS.filter((_, index) => (quarters[index] ?? 0) < 128).join(),
  };
}
