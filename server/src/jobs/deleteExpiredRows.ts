import type { Database } from '../db/database';

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('rateLimits').where('windowEndsAt', '<=', now).execute();
}
