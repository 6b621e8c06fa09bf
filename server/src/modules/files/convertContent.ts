import { ApplicationError } from '../../errors';
import { assertPdfStructure } from './assertPdfStructure';
import { convertImage, readImageHeader, type ConvertedContent } from './convertImage';

export const pdfMediaType = 'application/pdf';

const acceptedImageMediaTypes = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];

export interface ContentRule {
  acceptsPdf: boolean;
  /** The longest edge of an image's list size. */
  listSizePixels: number;
}

/** Returns the type of `content` without decoding it, or throws one of `fileErrors`. */
export async function validateContent(
  content: Buffer,
  { acceptsPdf }: ContentRule,
): Promise<'image' | 'pdf'> {
  const { fileTypeFromBuffer } = await import('file-type');
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const mediaType = fileType?.mime ?? 'an unknown type';
  if (acceptedImageMediaTypes.includes(mediaType)) {
    await readImageHeader(content);
    return 'image';
  }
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
  assertPdfStructure(content);
  return 'pdf';
}

/** Validates `content` and returns the columns to store. */
export async function convertContent(
  content: Buffer,
  rule: ContentRule,
): Promise<ConvertedContent> {
  return (await validateContent(content, rule)) === 'image'
    ? convertImage(content, rule.listSizePixels)
    : { mediaType: pdfMediaType, content, listSizeContent: null };
}
