import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { DB } from '../../db/tables';

/** Every foreign key to `files`. Each also has the trigger `mark_file_referenced`. */
export const fileReferences = [
  { table: 'clubs', column: 'clubs.logoFileId' },
  { table: 'contracts', column: 'contracts.fileId' },
  { table: 'members', column: 'members.photoFileId' },
  { table: 'newsAttachments', column: 'newsAttachments.fileId' },
  { table: 'newsItems', column: 'newsItems.imageFileId' },
  { table: 'sponsors', column: 'sponsors.imageFileId' },
] as const;

export function isFileReferenced(eb: ExpressionBuilder<DB, 'files'>): Expression<SqlBool> {
  return eb.or(
    fileReferences.map(({ table, column }) =>
      eb.exists(eb.selectFrom(table).select(column).whereRef(column, '=', 'files.id')),
    ),
  );
}
