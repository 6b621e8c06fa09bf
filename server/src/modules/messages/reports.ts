import { groupBy, type MessageReportInput, type ReportedMessage } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { ApplicationError } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';
import { getMessage } from './messageQueries';
import { assertOtherMember } from './permissions';

/** Older reports appear as the admins close newer ones. */
const maxListedReportCount = 500;

export async function reportMessage(
  context: MemberContext,
  messageId: string,
  { reason }: MessageReportInput,
): Promise<void> {
  const { db, club, caller, now } = context;
  const message = await getMessage(context, messageId);
  await getAudienceTeam(context, message.teamId);
  assertOtherMember(caller, message.authorId);
  if (message.isDeleted) throw new ApplicationError('notFound', `message ${message.id} is deleted`);
  await db
    .insertInto('messageReports')
    .values({
      clubId: club.id,
      messageId: message.id,
      reporterId: caller.memberId,
      messageBody: message.body,
      reason,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Deletes the reports of `messageId` and returns their count. */
export async function closeReports({ db, club }: ClubContext, messageId: string): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('messageReports')
    .where(eb => eb.and({ clubId: club.id, messageId }))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function dismissMessageReports(
  context: ClubContext,
  messageId: string,
): Promise<void> {
  const message = await getMessage(context, messageId);
  await closeReports(context, message.id);
}

export async function listReportedMessages({ db, club }: ClubContext): Promise<ReportedMessage[]> {
  const rows = await db
    .selectFrom('messageReports as reports')
    .innerJoin('messages', 'messages.id', 'reports.messageId')
    .innerJoin('teams', 'teams.id', 'messages.teamId')
    .innerJoin('members as authors', 'authors.id', 'messages.authorId')
    .innerJoin('members as reporters', 'reporters.id', 'reports.reporterId')
    .selectAll('reports')
    .select(['teamId', 'authorId', 'isDeleted', 'messages.createdAt as sentAt'])
    .select(['teams.name as teamName', 'authors.name as authorName'])
    .select('reporters.name as reporterName')
    .where('reports.clubId', '=', club.id)
    .orderBy('reports.createdAt', 'desc')
    .orderBy('messages.createdAt', 'desc')
    .limit(maxListedReportCount)
    .execute();
  return [...groupBy(rows, row => row.messageId).values()].map(reportRows => {
    const [row] = reportRows;
    return {
      id: row.messageId,
      team: { id: row.teamId, name: row.teamName },
      author: { id: row.authorId, name: row.authorName },
      body: row.messageBody,
      createdAt: row.sentAt.toISOString(),
      isDeleted: row.isDeleted,
      reports: reportRows.map(({ reporterId, reporterName, reason, createdAt }) => ({
        reporter: { id: reporterId, name: reporterName },
        reason,
        createdAt: createdAt.toISOString(),
      })),
    };
  });
}
