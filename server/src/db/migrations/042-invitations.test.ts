import { expect, it, onTestFinished } from 'vitest';

import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';

import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

it('derives hasSignedIn from a session, a chosen language or own content of release 1.0.0', async () => {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const club = await db.selectFrom('clubs').select('id').executeTakeFirstOrThrow();
  const selectId = (name: string) => db.selectFrom('members').select('id').where('name', '=', name);
  const names = ['Author', 'English', 'Session', 'Unused'];
  await db
    .insertInto('members')
    .values(names.map(name => ({ clubId: club.id, name })))
    .execute();
  await db
    .updateTable('messages')
    .set({ authorId: selectId('Author') })
    .execute();
  await db.updateTable('members').set({ language: 'en' }).where('name', '=', 'English').execute();
  await db
    .updateTable('sessions')
    .set({ memberId: selectId('Session') })
    .execute();
  await db
    .updateTable('potEntries')
    .set({ memberId: selectId('Unused'), loggedById: selectId('Sofía García') })
    .execute();

  await migrateDatabase(databaseUrl);

  const members = await db
    .selectFrom('members')
    .select('name')
    .where('name', 'in', names)
    .where('hasSignedIn', '=', false)
    .execute();
  expect(members).toEqual([{ name: 'Unused' }]);
});
