import type { BaseContext } from '../../context';

/** The time that a form has between uploading a file and saving the row that references it. */
const gracePeriodMs = 24 * 60 * 60 * 1000;

/** Every foreign key to `files`. */
export const fileReferences = [
  { table: 'clubs', column: 'clubs.logoFileId' },
  { table: 'contracts', column: 'contracts.fileId' },
  { table: 'members', column: 'members.photoFileId' },
  { table: 'newsAttachments', column: 'newsAttachments.fileId' },
  { table: 'newsItems', column: 'newsItems.imageFileId' },
  { table: 'sponsors', column: 'sponsors.imageFileId' },
] as const;

/** Deletes the files that are older than `gracePeriodMs` and that no row references. */
export async function deleteUnusedFiles({ db, now }: BaseContext): Promise<void> {
  await db
    .deleteFrom('files')
    .where('createdAt', '<', new Date(now.getTime() - gracePeriodMs))
    .where(({ and, not, exists, selectFrom }) =>
      and(
        fileReferences.map(({ table, column }) =>
          not(exists(selectFrom(table).select(column).whereRef(column, '=', 'files.id'))),
        ),
      ),
    )
    .execute();
}
