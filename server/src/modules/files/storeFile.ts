import type { FilePurpose } from '@stickside/contract';

import type { PublicContext, UploadedFile } from '../../http/legacyContext';
import type { FileRow } from './buildFileLink';
import { convertContent } from './convertContent';
import { purposeRules } from './purposeRules';

export interface NewFile extends UploadedFile {
  clubId: string;
  purpose: FilePurpose;
  uploaderId?: string;
}

/** Checks `file.content` against the rule of `file.purpose`, converts an image, and inserts it. */
export async function storeFile(
  { db, now }: Pick<PublicContext, 'db' | 'now'>,
  file: NewFile,
): Promise<FileRow> {
  const rule = purposeRules[file.purpose];
  const convertedContent = await convertContent(file.content, rule);
  return db
    .insertInto('files')
    .values({ ...file, ...convertedContent, isPublic: rule.isPublic, createdAt: now })
    .returning(['id', 'name', 'mediaType', 'isPublic'])
    .executeTakeFirstOrThrow();
}
