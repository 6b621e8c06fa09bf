import { ApplicationError } from '../../errors';

/** The last `startxref` and its marker. A truncated linearized file has only offset 0. */
const trailerPattern = /^startxref\s*0*[1-9]\d*\s*%%EOF/;
const maxTrailerBytes = 128;

function findMissingPart(content: Buffer): string | undefined {
  const trailerIndex = content.lastIndexOf('startxref');
  const trailer = content.toString('latin1', trailerIndex, trailerIndex + maxTrailerBytes);
  if (!trailerPattern.test(trailer)) return 'startxref';
  // An object stream holds the catalog and the page tree compressed.
  const keywords = content.includes('/ObjStm') ? [] : ['/Pages', '/Kids'];
  return ['/Root', 'endobj', ...keywords].find(keyword => !content.includes(keyword));
}

/**
 * Throws `pdfUnreadable` for a PDF that is truncated, or lacks its catalog or page tree. It
 * decompresses nothing, which bounds its cost, and accepts wrong offsets, which the viewer repairs.
 */
export function assertPdfStructure(content: Buffer): void {
  const missingPart = findMissingPart(content);
  if (missingPart) {
    throw new ApplicationError('pdfUnreadable', `file is a corrupt PDF without ${missingPart}`);
  }
}
