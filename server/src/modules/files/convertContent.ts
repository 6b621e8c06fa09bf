import { ApplicationError } from '../../errors';
import { convertImage, type ConvertedContent } from './convertImage';

export const pdfMediaType = 'application/pdf';

const acceptedImageMediaTypes = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];

export interface ContentRule {
  acceptsPdf: boolean;
  /** The longest edge of an image's list size. */
  listSizePixels: number;
}

/** Detects the type of `content` and returns the columns to store, or throws one of `fileErrors`. */
export async function convertContent(
  content: Buffer,
  { acceptsPdf, listSizePixels }: ContentRule,
): Promise<ConvertedContent> {
  const { fileTypeFromBuffer } = await import('file-type');
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const mediaType = fileType?.mime ?? 'an unknown type';
  if (acceptedImageMediaTypes.includes(mediaType)) return convertImage(content, listSizePixels);
  if (!acceptsPdf) {
    throw new ApplicationError(
      'imageRequired',
      `file must be JPEG, PNG or WebP, received ${mediaType}`,
    );
  }
  if (mediaType !== pdfMediaType) {
    const message = `file must be JPEG, PNG, WebP or PDF, received ${mediaType}`;
    throw new ApplicationError('fileTypeUnsupported', message);
  }
  return { mediaType, content, listSizeContent: null };
}
