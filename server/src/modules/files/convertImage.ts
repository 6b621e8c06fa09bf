import { ApplicationError } from '../../errors';

const fullSizePixels = 2400;
/** Allows the photos of a 64-megapixel phone camera. */
const maxMegapixels = 65;

export interface ConvertedContent {
  mediaType: string;
  content: Buffer;
  listSizeContent: Buffer | null;
}

function throwUnreadableImage(error: Error): never {
  throw new ApplicationError('imageUnreadable', `file cannot be decoded: ${error.message}`);
}

/** Returns auto-oriented WebP images that keep transparency. sharp omits EXIF and other metadata. */
export async function convertImage(
  original: Buffer,
  listSizePixels: number,
): Promise<ConvertedContent> {
  const { default: sharp } = await import('sharp');
  // Each image is converted once, so libvips' operation cache would only hold memory.
  sharp.cache(false);

  function resizeImage(maxEdgePixels: number): Promise<Buffer> {
    // The default, `failOn: 'warning'`, rejects the slightly nonconforming JPEGs of some phones.
    return sharp(original, { autoOrient: true, failOn: 'error' })
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 82, effort: 2 })
      .toBuffer()
      .catch(throwUnreadableImage);
  }

  // `metadata` reads the header only, so the limit applies before any pixel is decoded.
  const { width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (width * height > maxMegapixels * 1_000_000) {
    const message = `file has ${width} x ${height} pixels, above ${maxMegapixels} megapixels`;
    throw new ApplicationError('imageTooLarge', message, { limit: maxMegapixels });
  }
  const content = await resizeImage(fullSizePixels);
  const exceedsListSize = Math.max(width, height) > listSizePixels;
  const listSizeContent = exceedsListSize ? await resizeImage(listSizePixels) : null;
  return { mediaType: 'image/webp', content, listSizeContent };
}
