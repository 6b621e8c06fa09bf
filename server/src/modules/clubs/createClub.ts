import type { Database } from '../../db/database';

interface NewClub {
  name: string;
  adminName: string;
  adminEmail: string;
}

/** Creates a club with its first admin, and returns the club's id. */
export function createClub(
  db: Database,
  { name, adminName, adminEmail }: NewClub,
): Promise<string> {
  return db.transaction().execute(async transaction => {
    const club = await transaction
      .insertInto('clubs')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('members')
      .values({ clubId: club.id, name: adminName, email: adminEmail, isAdmin: true })
      .execute();
    return club.id;
  });
}
