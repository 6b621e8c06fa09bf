import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createClubEvent } from '@dev/testing/factories/activities';
import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { withClubAnswers } from './clubAttendanceFragments';

const server = setUpTestServer();

it("reads only the family's rows of a club event with 3,000 answers", async () => {
  const { db, clock } = server;
  const club = await createClub(server);
  const member = await createMember(club);
  const { id: activityId, localDate } = await createClubEvent(club);
  const otherMembers = await db
    .insertInto('members')
    .values(Array.from({ length: 3000 }, () => ({ clubId: club.id, name: 'Isa Smit' })))
    .returning('id as memberId')
    .execute();
  const answer = { activityId, localDate, participantGroup: 'player', state: 'present' } as const;
  await db
    .insertInto('attendance')
    .values(otherMembers.map(row => ({ ...row, ...answer, answeredAt: clock.now() })))
    .execute();
  await sql`analyze members, attendance`.execute(db);
  const values = { isMember: true, familyMemberIds: [member.id] };

  const plan = await db
    .selectFrom('activities')
    .select(withClubAnswers(name => sql.val(values[name])))
    .where('id', '=', activityId)
    .explain('json', sql`analyze`);

  const rowCounts = JSON.stringify(plan).matchAll(/"(?:Actual Rows|Rows Removed[^"]*)":(\d+)/g);
  expect(Math.max(...[...rowCounts].map(match => Number(match[1])))).toBe(1);
});
