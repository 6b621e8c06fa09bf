import type { Metadata } from 'sharp';

import { ApplicationError } from '../../errors';
import {
  encodeImage,
  encodeImageInChildProcess,
  loadSharp,
  throwUnreadableImage,
} from './encodeImage';

const fullSizePixels = 2400;
/** Allows the photos of a 64-megapixel phone camera. */
const maxMegapixels = 65;
/** Keeps the server and its encoder process within 600 MB. Phone cameras write baseline JPEG. */
const maxDecoderBytes = 100_000_000;
/** The rows that libvips holds of an image that it decodes as a stream. */
const streamedRowCount = 2_500;
/** Encoders write about 10 scans. The rest allows for the marker's bytes in 20 MB of other data. */
const maxJpegScanCount = 500;
const jpegScanMarker = Buffer.from([0xff, 0xda]);
/** A smaller image needs less memory than a child process does. */
const maxInProcessPixels = 2_000_000;

export interface ConvertedContent {
  mediaType: string;
  content: Buffer;
  listSizeContent: Buffer | null;
}

function getDecoderBytesPerPixel(metadata: Metadata): number {
  const { format, isProgressive, chromaSubsampling, channels, depth } = metadata;
  // libjpeg keeps a 16-bit coefficient for each sample until the last scan.
  if (format === 'jpeg' && isProgressive) return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  // libwebp keeps a lossless image as ARGB, and an alpha plane beside it.
  if (format === 'webp') return channels + 1;
  return depth === 'ushort' ? 2 * channels : channels;
}

/** Returns the limit that keeps an image of this encoding and width within `maxDecoderBytes`. */
function getMegapixelLimit(metadata: Metadata): number {
  const { format, isProgressive, width } = metadata;
  const maxBufferedPixels = maxDecoderBytes / getDecoderBytesPerPixel(metadata);
  // A baseline JPEG is scaled down while it is decoded, so its width does not matter.
  const fitsAsStream =
    format === 'jpeg' || (format === 'png' && width * streamedRowCount <= maxBufferedPixels);
  if (fitsAsStream && !isProgressive) return maxMegapixels;
  return Math.min(maxMegapixels, Math.floor(maxBufferedPixels / 1_000_000));
}

/** The decoder passes over the whole image for each scan, however few bytes the scan has. */
function assertJpegScanCount(jpeg: Buffer): void {
  let markerIndex = -1;
  for (let scanCount = 0; scanCount <= maxJpegScanCount; scanCount += 1) {
    markerIndex = jpeg.indexOf(jpegScanMarker, markerIndex + 1);
    if (markerIndex === -1) return;
  }
  throwUnreadableImage({ message: `its scans exceed maxJpegScanCount=${maxJpegScanCount}` });
}

/** Rejects an image that needs too much memory or time, before any pixel is decoded. */
export async function readImageHeader(original: Buffer): Promise<Metadata> {
  const sharp = await loadSharp();
  const metadata = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  const { width, height } = metadata;
  const limit = getMegapixelLimit(metadata);
  if (width * height > limit * 1_000_000) {
    const message = `file has ${width} x ${height} pixels, above the ${limit} megapixels of its encoding`;
    throw new ApplicationError('imageTooLarge', message, { limit });
  }
  if (metadata.format === 'jpeg' && metadata.isProgressive) assertJpegScanCount(original);
  return metadata;
}

export async function convertImage(
  original: Buffer,
  listSizePixels: number,
): Promise<ConvertedContent> {
  const { width, height } = await readImageHeader(original);
  const encodeSize = width * height > maxInProcessPixels ? encodeImageInChildProcess : encodeImage;
  const content = await encodeSize(original, fullSizePixels);
  const exceedsListSize = Math.max(width, height) > listSizePixels;
  // The list size is derived from `content`, so that `original` is decoded once.
  const listSizeContent = exceedsListSize ? await encodeSize(content, listSizePixels) : null;
  return { mediaType: 'image/webp', content, listSizeContent };
}
