import type { FilePurpose } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { UploadedFile } from '../../dependencies';
import type { FileRow } from './buildFileLink';
import { convertContent, type ContentRule } from './convertContent';

interface PurposeRule extends ContentRule {
  isPublic: boolean;
}

export const purposeRules: Record<FilePurpose, PurposeRule> = {
  newsImage: { isPublic: true, acceptsPdf: false, listSizePixels: 960 },
  newsAttachment: { isPublic: true, acceptsPdf: true, listSizePixels: 480 },
  logo: { isPublic: true, acceptsPdf: false, listSizePixels: 384 },
  sponsor: { isPublic: true, acceptsPdf: false, listSizePixels: 1200 },
  contract: { isPublic: false, acceptsPdf: true, listSizePixels: 480 },
  memberPhoto: { isPublic: false, acceptsPdf: false, listSizePixels: 384 },
};

export interface NewFile extends UploadedFile {
  clubId: string;
  purpose: FilePurpose;
  uploaderId?: string;
}

/** Checks `file.content` against the rule of `file.purpose`, converts an image, and inserts it. */
export async function storeFile({ db, now }: BaseContext, file: NewFile): Promise<FileRow> {
  const rule = purposeRules[file.purpose];
  const convertedContent = await convertContent(file.content, rule);
  return db
    .insertInto('files')
    .values({ ...file, ...convertedContent, isPublic: rule.isPublic, createdAt: now })
    .returning(['id', 'name', 'mediaType', 'isPublic'])
    .executeTakeFirstOrThrow();
}
