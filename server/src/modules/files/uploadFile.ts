import fastq from 'fastq';

import type { FilePurpose, StoredFile } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { StreamedFile } from '../../dependencies';
import { assertAllowed } from '../../errors';
import { enforceHourlyLimit } from '../auth/rateLimits';
import { buildFileLink, type FileRow } from './buildFileLink';
import { validateContent } from './convertContent';
import { purposeRules, storeFile } from './storeFile';
import { withTemporaryFile } from './withTemporaryFile';

const maxMemberUploadsPerHour = 20;
const maxAdminUploadsPerHour = 300;

// An upload is buffered on disk, and each queue loads one into memory at a time. Validation has
// its own queue, so that a rejection does not wait for the conversion of other uploads.
const validationQueue = fastq.promise((validate: () => Promise<unknown>) => validate(), 1);
const storageQueue = fastq.promise((store: () => Promise<FileRow>) => store(), 1);

/** Stores the caller's file. Every `purpose` except `memberPhoto` requires an admin. */
export async function uploadFile(
  context: MemberContext,
  streamFile: () => Promise<StreamedFile>,
  purpose: FilePurpose,
): Promise<StoredFile> {
  const { club, caller } = context;
  assertAllowed(
    caller.isAdmin || purpose === 'memberPhoto',
    `upload a file with purpose ${purpose}`,
  );
  const maxPerHour = caller.isAdmin ? maxAdminUploadsPerHour : maxMemberUploadsPerHour;
  await enforceHourlyLimit(context, `upload:${caller.memberId}`, maxPerHour);
  const { name, chunks } = await streamFile();
  const fields = { name, purpose, clubId: club.id, uploaderId: caller.memberId };
  const row = await withTemporaryFile(chunks, async readContent => {
    await validationQueue.push(async () =>
      validateContent(await readContent(), purposeRules[purpose]),
    );
    return storageQueue.push(async () =>
      storeFile(context, { ...fields, content: await readContent() }),
    );
  });
  return buildFileLink(context, row);
}
