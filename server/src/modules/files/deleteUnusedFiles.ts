import { sql } from 'kysely';

import type { Database } from '../../db/database';

/** The time that a form has between uploading a file and saving the row that references it. */
const gracePeriodMs = 24 * 60 * 60 * 1000;

/** Deletes the files that are older than a day and that no row references. */
export async function deleteUnusedFiles(db: Database, now: Date): Promise<void> {
  await sql`
    delete from files
    where created_at < ${new Date(now.getTime() - gracePeriodMs)}
      and not exists (select from clubs where logo_file_id = files.id)
      and not exists (select from members where photo_file_id = files.id)
      and not exists (select from contracts where file_id = files.id)
      and not exists (select from news_items where image_file_id = files.id)
      and not exists (select from news_attachments where file_id = files.id)
      and not exists (select from sponsors where image_file_id = files.id)
  `.execute(db);
}
