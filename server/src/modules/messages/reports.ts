import {
  groupBy,
  type MemberReference,
  type MessageReportInput,
  type ReportedMessage,
  type TeamReference,
} from '@stickside/contract';

import type { ChangeContext, ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, requireFound } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import { getMessage } from './messageQueries';
import { assertOtherMember } from './permissions';

/** Older reports appear as the admins close newer ones. */
const maxListedReportCount = 500;

/** Locks a message of the club, also one without an author, or throws `notFound`. */
async function lockMessage({ db, club }: ClubContext<Transaction>, id: string): Promise<void> {
  const row = await db
    .selectFrom('messages')
    .select('id')
    .where(eb => eb.and({ id, clubId: club.id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  requireFound(row, `message ${id}`);
}

/** The text names neither the author nor the message, so it holds no personal data. */
function notifyAdmins(
  context: ChangeContext,
  team: TeamReference,
  authorId: string,
): Promise<void> {
  return enqueueNotification(context, {
    // No setting disables this kind.
    kind: 'account',
    audience: { includesAdmins: true, excludedMemberIds: [authorId] },
    target: { type: 'reportedMessages', id: context.club.id },
    texts: {
      en: {
        title: 'Message reported',
        body: `A message in ${team.name} is waiting for your review.`,
      },
      nl: {
        title: 'Bericht gerapporteerd',
        body: `Een bericht in ${team.name} wacht op je beoordeling.`,
      },
    },
  });
}

/** Only a message's first open report notifies the admins. */
export async function reportMessage(
  context: MemberContext<Transaction>,
  messageId: string,
  { reason }: MessageReportInput,
): Promise<void> {
  const { db, club, caller, now } = context;
  await lockMessage(context, messageId);
  const message = await getMessage(context, messageId);
  const team = await getAudienceTeam(context, message.teamId);
  assertOtherMember(caller, message.authorId);
  if (message.isDeleted) throw new ApplicationError('notFound', `message ${message.id} is deleted`);
  const earlierReport = await db
    .selectFrom('messageReports')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, messageId }))
    .executeTakeFirst();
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
  if (!earlierReport) await notifyAdmins(context, team, message.authorId);
}

export async function countReportedMessages({ db, club }: ClubContext): Promise<number> {
  const { messageCount } = await db
    .selectFrom('messageReports')
    .select(({ fn }) => fn.count<number>('messageId').distinct().as('messageCount'))
    .where('clubId', '=', club.id)
    .executeTakeFirstOrThrow();
  return messageCount;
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
  context: ClubContext<Transaction>,
  messageId: string,
): Promise<void> {
  await lockMessage(context, messageId);
  await closeReports(context, messageId);
}

function buildReference(id: string | null, name: string | null): MemberReference | null {
  return id === null || name === null ? null : { id, name };
}

export async function listReportedMessages({ db, club }: ClubContext): Promise<ReportedMessage[]> {
  const rows = await db
    .selectFrom('messageReports as reports')
    .innerJoin('messages', 'messages.id', 'reports.messageId')
    .innerJoin('teams', 'teams.id', 'messages.teamId')
    .leftJoin('members as authors', 'authors.id', 'messages.authorId')
    .leftJoin('members as reporters', 'reporters.id', 'reports.reporterId')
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
      author: buildReference(row.authorId, row.authorName),
      body: row.messageBody,
      createdAt: row.sentAt.toISOString(),
      isDeleted: row.isDeleted,
      reports: reportRows.map(({ id, reporterId, reporterName, reason, createdAt }) => ({
        id,
        reporter: buildReference(reporterId, reporterName),
        reason,
        createdAt: createdAt.toISOString(),
      })),
    };
  });
}
