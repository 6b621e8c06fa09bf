import type { FilePurpose, StoredFile } from '@stickside/contract';

import type { BaseContext, MemberContext } from '../../context';
import type { UploadedFile } from '../../dependencies';
import { assertAllowed } from '../../errors';
import { enforceHourlyLimit } from '../auth/rateLimits';
import { buildFileLink, type FileRow } from './buildFileLink';
import { convertContent, type ContentRule } from './convertContent';

const maxMemberUploadsPerHour = 20;
const maxAdminUploadsPerHour = 300;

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

/** Stores the caller's `file`. Every `purpose` except `memberPhoto` requires an admin. */
export async function uploadFile(
  context: MemberContext,
  file: UploadedFile,
  purpose: FilePurpose,
): Promise<StoredFile> {
  const { club, caller } = context;
  assertAllowed(
    caller.isAdmin || purpose === 'memberPhoto',
    `upload a file with purpose ${purpose}`,
  );
  const maxPerHour = caller.isAdmin ? maxAdminUploadsPerHour : maxMemberUploadsPerHour;
  await enforceHourlyLimit(context, `upload:${caller.memberId}`, maxPerHour);
  const newFile = { ...file, purpose, clubId: club.id, uploaderId: caller.memberId };
  return buildFileLink(context, await storeFile(context, newFile));
}
