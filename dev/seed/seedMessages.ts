import { playerRoles } from '@stickside/contract';

import { demoLogins } from '../demoLogins';
import { addMinutes, type DemoClub } from './DemoClub';
import { demoMessagesByTeamName, type DemoMessage } from './demoConversations';
import { listTeamMemberIds } from './seedMembers';

const unreadPeriodMinutes = 6 * 60;

async function insertMessages(
  demo: DemoClub,
  teamName: string,
  messages: DemoMessage[],
): Promise<void> {
  const { db, now, clubId, getId } = demo;
  const loginIds = Object.values(demoLogins).map(login => getId(login.name));
  const playerIds = await listTeamMemberIds(demo, teamName, playerRoles);
  const generatedPlayerIds = playerIds.filter(id => !loginIds.includes(id));
  for (const { hoursAgo, author, body, report } of messages) {
    const authorId = typeof author === 'string' ? getId(author) : generatedPlayerIds[author];
    if (!authorId) throw new Error(`${teamName} has no generated player at index ${author}`);
    const createdAt = addMinutes(now, -hoursAgo * 60);
    const { id: messageId } = await db
      .insertInto('messages')
      .values({ clubId, teamId: getId(teamName), authorId, body, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (!report) continue;
    await db
      .insertInto('messageReports')
      .values({
        clubId,
        messageId,
        reporterId: getId(report.reporterName),
        messageBody: body,
        reason: report.reason,
        createdAt: addMinutes(createdAt, 25),
      })
      .execute();
  }
}

export async function seedMessages(demo: DemoClub): Promise<void> {
  const { db, now, clubId, getId } = demo;
  const readUntil = addMinutes(now, -unreadPeriodMinutes);
  for (const [teamName, messages] of Object.entries(demoMessagesByTeamName)) {
    await insertMessages(demo, teamName, messages);
    const readers = await db
      .selectFrom('teamAudience')
      .select(['teamId', 'memberId'])
      .distinct()
      .where('teamId', '=', getId(teamName))
      .execute();
    await db
      .insertInto('conversationReads')
      .values(readers.map(reader => ({ ...reader, clubId, readUntil })))
      .execute();
  }
}
