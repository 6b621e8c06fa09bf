import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { createClubTeam, type TestClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createParent, createTeamMember } from '@dev/testing/factories/members';
import { startTestServer } from '@dev/testing/TestServer';

import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

const text = { title: 'Cancelled: Training MO14-1', body: 'Frost' };

/** Each member has one device, whose token is their key in `members`. */
async function setUpTeam(databaseUrl: string) {
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const team = await createClubTeam({ db, clock: new FakeClock(), schemaVersion: '1.0.0' });
  const player = await createTeamMember(team, 'player');
  const referee = await createMember(team.club);
  const members = {
    player,
    playerParent: await createParent(player),
    referee,
    refereeParent: await createParent(referee),
  };
  for (const [token, member] of Object.entries(members)) await createDevice(member, { token });
  return { team, members };
}

async function insertReleaseNotification(
  club: TestClub,
  audience: { teamIds: string[]; memberIds: string[]; includesParents: boolean },
) {
  await sql`
    insert into pending_notifications (
      club_id, kind, is_club_wide, team_ids, member_ids, includes_parents, excluded_member_ids,
      target, texts
    ) values (
      ${club.id}, 'activityChange', false, ${audience.teamIds}, ${audience.memberIds},
      ${audience.includesParents}, '{}', ${{ type: 'agenda', id: club.id }}, ${{ en: text, nl: text }}
    )`.execute(club.db);
}

async function listNotifiedTokens(databaseUrl: string) {
  const server = await startTestServer(databaseUrl);
  onTestFinished(server.stop);
  const messages = await server.deliverNotifications();
  return messages.flatMap(({ title, token }) => (title === text.title ? token : [])).sort();
}

describe('a pending notification of release 1.0.0, after migration', () => {
  it.each([
    [true, [], false, ['player', 'playerParent']],
    [false, ['referee'], false, ['referee']],
    [false, ['referee'], true, ['referee', 'refereeParent']],
    [true, ['player', 'referee'], true, ['player', 'playerParent', 'referee', 'refereeParent']],
  ] as const)(
    'with hasTeam %s, the members %j and includes_parents %s is sent to %j',
    async (hasTeam, memberKeys, includesParents, expectedTokens) => {
      const databaseUrl = await createReleaseDatabase('1.0.0');
      const { team, members } = await setUpTeam(databaseUrl);
      await insertReleaseNotification(team.club, {
        teamIds: hasTeam ? [team.id] : [],
        memberIds: memberKeys.map(key => members[key].id),
        includesParents,
      });

      await migrateDatabase(databaseUrl);

      expect(await listNotifiedTokens(databaseUrl)).toEqual(expectedTokens);
    },
  );
});
