import { fanOutNotifications } from '@server/modules/notifications/fanOutNotifications';

import { enqueueTestNotification } from '../../testing/enqueueTestNotification';
import {
  assignMember,
  createActivitySide,
  createEvent,
  createMatch,
  createTask,
  createTraining,
} from '../../testing/factories/activities';
import {
  createClub,
  createLocation,
  createTeam,
  type TestTeam,
} from '../../testing/factories/clubs';
import { createDevice } from '../../testing/factories/devices';
import { createFile } from '../../testing/factories/files';
import { createContract, createHourEntry } from '../../testing/factories/hours';
import {
  addTeamRole,
  createParent,
  createTeamMember,
  setSessionToken,
  type TestMember,
} from '../../testing/factories/members';
import { createMessage } from '../../testing/factories/messages';
import { createSponsor } from '../../testing/factories/news';
import { createPotEntry, createPotPrices } from '../../testing/factories/pot';
import { buildStandingRow, createStandings } from '../../testing/factories/poules';
import { allModules } from '../../testing/guards/createSampleClub';
import { sendAnswer } from '../../testing/sendAnswer';
import type { TestServer } from '../../testing/TestServer';
import { fixtureTokens } from '../releaseFixtures';

interface CoreClub {
  server: TestServer;
  team: TestTeam;
  player: TestMember;
  /** Also an admin. */
  manager: TestMember;
}

async function insertActivities({ server, team, player, manager }: CoreClub): Promise<void> {
  const locationIds = [(await createLocation(team.club)).id];
  const training = await createTraining(team, { startsAt: '2027-03-12T17:00:00Z' });
  const match = await createMatch(team, { startsAt: '2027-03-13T09:30:00Z', locationIds });
  await createEvent(team, { startsAt: '2027-03-14T16:00:00Z' });
  await createActivitySide(match, { codes: ['5936YG'] });
  await assignMember(match, manager, 'referee');
  await createTask(match, { assigneeId: (await createParent(player)).id });
  await sendAnswer(server, training, player, { state: 'absent', reason: 'Dentist' });
  await sendAnswer(server, match, player);
}

async function insertTeamRows({ server, team, player, manager }: CoreClub): Promise<void> {
  await createStandings(team, [buildStandingRow('Duinrand MO14-1', { teamId: team.id, won: 1 })]);
  await createPotPrices(team);
  await createPotEntry(team, player, { kind: 'deposit', amountCents: 1000 });
  await createPotEntry(team, player, { kind: 'lemonade', units: 3, amountCents: 300 });
  await createPotEntry(team, manager, { voided: true });
  const formerTeam = await createTeam(team.club, { name: 'MO12-1' });
  await addTeamRole(formerTeam, player, 'player');
  const params = { id: formerTeam.id };
  await server.request('updateTeam', { as: manager, params, body: { isArchived: true } });
}

async function insertContent({ server, team, player, manager }: CoreClub): Promise<void> {
  const attachmentFileIds = [(await createFile(team.club, 'newsAttachment')).id];
  const body = { title: 'New turf', body: 'Pitch 1 is closed.', attachmentFileIds };
  await server.request('createNewsItem', { as: manager, body });
  await server.request('listNationalNews', { as: player });
  await createSponsor(team.club);
  const contractFile = await createFile(team.club, 'contract');
  await createHourEntry(await createContract(player, { fileId: contractFile.id }));
}

async function insertMessages({ server, team, player, manager }: CoreClub): Promise<void> {
  const { db } = server;
  const { id: messageId, clubId, body, createdAt } = await createMessage(team, manager);
  await db
    .insertInto('conversationReads')
    .values({ clubId, memberId: player.id, teamId: team.id, readUntil: createdAt })
    .execute();
  await db
    .insertInto('messageReports')
    .values({ clubId, messageId, reporterId: player.id, messageBody: body, createdAt })
    .execute();
  await db
    .insertInto('memberBlocks')
    .values({ clubId, blockerId: player.id, blockedId: manager.id })
    .execute();
}

/** Leaves one notification in each stage of the queue. */
async function insertNotifications({ server: { db }, player }: CoreClub): Promise<void> {
  await createDevice(player);
  await db
    .insertInto('notificationSettings')
    .values({ memberId: player.id, kind: 'message', isEnabled: false })
    .execute();
  await enqueueTestNotification(player.club);
  await fanOutNotifications(db);
  await enqueueTestNotification(player.club);
}

/** Inserts the club that every release's fixture has, with a row in each table of 1.0.0. */
export async function insertCoreClub(server: TestServer): Promise<void> {
  const team = await createTeam(await createClub(server, allModules));
  const email = 'noor@example.org';
  const player = await createTeamMember(team, 'player', { name: 'Noor Bakker', email });
  const manager = await createTeamMember(team, 'manager', { name: 'Sofía García', isAdmin: true });
  const context = { server, team, player, manager };
  await insertActivities(context);
  await insertTeamRows(context);
  await insertContent(context);
  await insertMessages(context);
  await insertNotifications(context);
  await server.request('requestCode', { body: { email } });
  await setSessionToken(player, fixtureTokens.player);
}
