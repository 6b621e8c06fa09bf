import type { BaseContext } from '../../context';
import { isFileReferenced } from './fileReferences';

/** The time that a form has between uploading a file and saving the row that references it. */
const gracePeriodMs = 24 * 60 * 60 * 1000;

/** Deletes the files that are older than `gracePeriodMs` and that no row references. */
export async function deleteUnusedFiles({ db, now }: BaseContext): Promise<void> {
  await db
    .deleteFrom('files')
    .where('createdAt', '<', new Date(now.getTime() - gracePeriodMs))
    .where(eb => eb.not(isFileReferenced(eb)))
    .execute();
}
