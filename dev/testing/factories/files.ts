import sharp, { type Sharp } from 'sharp';

import type { FileRow } from '@server/modules/files/buildFileLink';
import { purposeRules, storeFile, type NewFile } from '@server/modules/files/storeFile';
import type { FilePurpose } from '@stickside/contract';

import { buildPdf } from '../../seed/buildPdf';
import type { TestClub } from './clubs';

export const samplePdf = buildPdf([{ title: 'Schedule', lines: ['Monday\t18:30'] }]);

/** Returns a one-colour image, for the caller to encode. */
export function createImage(width = 8, height = 8, background = '#047857'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Stores a PDF when `purpose` accepts one, and a small image otherwise. */
export async function createFile(
  club: TestClub,
  purpose: FilePurpose,
  overrides: Partial<NewFile> = {},
): Promise<FileRow> {
  const upload = purposeRules[purpose].acceptsPdf
    ? { name: 'document.pdf', content: samplePdf }
    : { name: 'image.png', content: await createImage().png().toBuffer() };
  const context = { db: club.db, now: club.clock.now() };
  return storeFile(context, { clubId: club.id, purpose, ...upload, ...overrides });
}
