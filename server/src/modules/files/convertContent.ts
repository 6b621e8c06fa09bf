import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { HttpError } from '../../http/HttpError';
import type { PurposeRule } from './purposeRules';

export const pdfMediaType = 'application/pdf';

const acceptedImageMediaTypes = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];
const fullSizePixels = 2400;
/** Admits the photos of a 64-megapixel phone camera. */
const maxMegapixels = 65;

// Each image is converted once, so libvips' operation cache would only hold memory.
sharp.cache(false);

interface ConvertedContent {
  mediaType: string;
  content: Buffer;
  listSizeContent: Buffer | null;
}

function throwUnreadableImage(error: Error): never {
  throw new HttpError('imageUnreadable', `file cannot be decoded: ${error.message}`);
}

/** Returns an upright WebP that keeps transparency. sharp omits EXIF and other metadata. */
function resizeImage(content: Buffer, maxEdgePixels: number): Promise<Buffer> {
  // The default, `failOn: 'warning'`, refuses the slightly nonconforming JPEGs of some phones.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer()
    .catch(throwUnreadableImage);
}

async function convertImage(original: Buffer, listSizePixels: number): Promise<ConvertedContent> {
  // `metadata` reads the header only, so the limit applies before any pixel is decoded.
  const { width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (width * height > maxMegapixels * 1_000_000) {
    const message = `file has ${width} x ${height} pixels, above ${maxMegapixels} megapixels`;
    throw new HttpError('imageTooLarge', message, { limit: maxMegapixels });
  }
  const content = await resizeImage(original, fullSizePixels);
  const exceedsListSize = Math.max(width, height) > listSizePixels;
  const listSizeContent = exceedsListSize ? await resizeImage(original, listSizePixels) : null;
  return { mediaType: 'image/webp', content, listSizeContent };
}

/** Identifies `content` by its signature and returns what is stored for it, or throws 422 or 413. */
export async function convertContent(
  content: Buffer,
  { acceptsPdf, listSizePixels }: PurposeRule,
): Promise<ConvertedContent> {
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const mediaType = fileType?.mime ?? 'an unknown type';
  if (acceptedImageMediaTypes.includes(mediaType)) return convertImage(content, listSizePixels);
  if (!acceptsPdf) {
    throw new HttpError('imageRequired', `file must be JPEG, PNG or WebP, received ${mediaType}`);
  }
  if (mediaType !== pdfMediaType) {
    const message = `file must be JPEG, PNG, WebP or PDF, received ${mediaType}`;
    throw new HttpError('fileTypeUnsupported', message);
  }
  return { mediaType, content, listSizeContent: null };
}
