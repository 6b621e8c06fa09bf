import type { Database } from '../db/database';
import { deleteUnusedFiles } from '../modules/files/deleteUnusedFiles';

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('windowEndsAt', '<=', now).execute();
  await deleteUnusedFiles({ db, now });
}
