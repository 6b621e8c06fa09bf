import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createEvent, createMatch, createTask } from '@dev/testing/factories/activities';
import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  addSession,
  createAdmin,
  createEmailAddress,
  createMember,
  createTeamMember,
} from '@dev/testing/factories/members';
import { allModules } from '@dev/testing/guards/createSampleClub';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TestServer } from '@dev/testing/TestServer';

const server = setUpTestServer();

/** Throws on an error status, so that no row of the set-up is missing unnoticed. */
const request: TestServer['request'] = async (routeName, input) => {
  const response = await server.request(routeName, input);
  if (response.status >= 400) throw new Error(`${routeName} returned ${response.bytes.toString()}`);
  return response;
};

/** Searches every column of every table, so a new table is covered without a change here. */
async function findTablesContaining(text: string) {
  const tableNames = [];
  for (const { schema, name, isView } of await server.db.introspection.getTables()) {
    if (schema !== 'public' || isView) continue;
    const query = sql`select 1 from ${sql.table(name)} item where item::text ilike ${`%${text}%`}`;
    const { rows } = await query.execute(server.db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Each personal value of `member`, and each text that they write, contains `marker`. */
async function createPeople(marker: string) {
  const team = await createTeam(await createClub(server, allModules));
  const member = await createTeamMember(team, 'player', {
    name: `${marker} Oosterhuis`,
    email: `${marker}@example.org`,
    memberNumber: marker,
    hasSignedIn: false,
  });
  const manager = await createTeamMember(team, 'manager');
  const admin = await createAdmin(team.club);
  const parent = await createMember(team.club);
  await request('inviteMembers', { as: admin, body: { memberIds: [member.id] } });
  await request('createParentLink', {
    as: admin,
    body: { parentId: parent.id, childId: member.id },
  });
  for (const owner of [member, manager, parent]) await createDevice(owner);
  return { marker, team, member, manager, admin };
}

type People = Awaited<ReturnType<typeof createPeople>>;

async function addAccountData({ marker, team, member: as }: People) {
  await addSession(as, `Phone of ${marker}`);
  await request('requestCode', { body: { email: as.email ?? '' } });
  await request('requestEmailChange', { as, body: { email: marker + createEmailAddress() } });
  await request('sendMessage', {
    as,
    params: { id: team.id },
    body: { id: randomUUID(), body: marker },
  });
}

async function addActivityData({ marker, team, member, manager }: People) {
  const match = await createMatch(team);
  const event = await createEvent(team, { question: 'Any allergies?' });
  const task = await createTask(match, { assigneeId: member.id });
  await request('sendReminder', { as: manager, body: { itemType: 'match', itemId: match.id } });
  await request('createTask', {
    as: manager,
    params: { id: match.id },
    body: { title: 'Fruit', assigneeId: member.id },
  });
  await request('declineTask', { as: member, params: { id: task.id }, body: { reason: marker } });
  await sendAnswer({ request }, event, member, { state: 'absent', reason: marker, reply: marker });
  const dates = { startDate: match.localDate, endDate: match.localDate };
  await request('createAbsencePeriods', {
    as: member,
    body: { ...dates, memberIds: [member.id], reason: marker },
  });
}

const deletionsByRouteName: Record<string, (people: People) => Promise<unknown>> = {
  deleteMe: ({ member }) => request('deleteMe', { as: member }),
  anonymizeMember: ({ admin, member: { id } }) =>
    request('anonymizeMember', { as: admin, params: { id } }),
  deleteMember: ({ admin, member: { id } }) =>
    request('deleteMember', { as: admin, params: { id } }),
};

describe.each(Object.entries(deletionsByRouteName))('%s', (_routeName, deleteAccount) => {
  it("leaves none of the member's values or texts in any table", async () => {
    const people = await createPeople(`marker${randomUUID().slice(0, 8)}`);
    await addAccountData(people);
    await addActivityData(people);
    await server.deliverNotifications();
    const initialTableNames = await findTablesContaining(people.marker);

    await deleteAccount(people);
    await server.deliverNotifications();

    expect(initialTableNames).toEqual(
      expect.arrayContaining([
        'absence_periods',
        'duty_declines',
        'email_codes',
        'event_replies',
        'members',
        'messages',
        'notifications',
        'sessions',
      ]),
    );
    expect(await findTablesContaining(people.marker)).toEqual([]);
  });
});
