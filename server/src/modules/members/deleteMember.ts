import type { Language } from '@stickside/contract';

import type { MemberChangeContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { openTaskValues } from '../activities/changes/activityWrites';
import { getDeletionImpact } from '../admin/deletionImpact';
import { recordAuditEntries } from '../audit/auditEntries';
import { recordDeletedMember } from '../directory/memberHistory';
import { lockMember } from '../directory/memberQueries';
import { isFileReferenced } from '../files/fileReferences';
import { deleteAuthorMessages } from '../messages/deleteMessage';
import { deleteNotificationsNaming } from '../notifications/inboxMaintenance';
import { notifyOpenBalances } from '../pot/openBalances';
import { endMemberAccess } from './memberStatus';

const anonymousNames: Record<Language, string> = { en: 'Former member', nl: 'Oud-lid' };

async function deleteUnusedPhoto(db: Transaction, fileId: string): Promise<void> {
  await db
    .deleteFrom('files')
    .where('id', '=', fileId)
    .where(eb => eb.not(isFileReferenced(eb)))
    .execute();
}

/** Deletes what a member wrote and their preferences. */
async function deletePersonalContent(db: Transaction, memberId: string): Promise<void> {
  const contractIds = db.selectFrom('contracts').select('id').where('memberId', '=', memberId);
  const statements = [
    db.updateTable('attendance').set({ reason: null }).where('memberId', '=', memberId),
    db.updateTable('hourEntries').set({ note: null }).where('contractId', 'in', contractIds),
    db.updateTable('messageReports').set({ reason: null }).where('reporterId', '=', memberId),
    db.deleteFrom('absencePeriods').where('memberId', '=', memberId),
    db.deleteFrom('absenceDays').where('memberId', '=', memberId),
    db.deleteFrom('dutyDeclines').where('memberId', '=', memberId).where('taskId', 'is', null),
    // A task's decline keeps the open task on its managers' Home.
    db.updateTable('dutyDeclines').set({ reason: null }).where('memberId', '=', memberId),
    db.deleteFrom('answerReminders').where('memberId', '=', memberId),
    db.deleteFrom('reportedDropouts').where('memberId', '=', memberId),
    db.deleteFrom('conversationReads').where('memberId', '=', memberId),
    db.deleteFrom('emailCodes').where('memberId', '=', memberId),
    db.deleteFrom('eventReplies').where('memberId', '=', memberId),
    db.deleteFrom('invitations').where('memberId', '=', memberId),
    db.deleteFrom('memberBlocks').where(eb => eb.or({ blockerId: memberId, blockedId: memberId })),
    db.deleteFrom('notificationSettings').where('memberId', '=', memberId),
    db.deleteFrom('playerDetails').where('memberId', '=', memberId),
    db.deleteFrom('playerPeriods').where('memberId', '=', memberId),
  ];
  for (const statement of statements) await statement.execute();
  await deleteAuthorMessages(db, memberId);
}

async function deletePersonalData(context: MemberChangeContext, memberId: string): Promise<void> {
  const { db } = context;
  const member = await lockMember(context, memberId);
  const { language, photoFileId } = member;
  await endMemberAccess(context, member);
  await recordDeletedMember(context, member);
  await db
    .updateTable('members')
    .set({
      status: 'deleted',
      name: anonymousNames[language],
      email: null,
      emailSourceId: null,
      phone: null,
      memberNumber: null,
      photoFileId: null,
      messageRulesAcceptedAt: null,
    })
    .where('id', '=', memberId)
    .execute();
  await deletePersonalContent(db, memberId);
  await deleteNotificationsNaming(context, memberId);
  await notifyOpenBalances(context, memberId);
  if (photoFileId) await deleteUnusedPhoto(db, photoFileId);
}

/** Deletes a member's personal data. The row stays, so that pot entries and hours keep their totals. */
export async function anonymizeMember(
  context: MemberChangeContext,
  memberId: string,
): Promise<void> {
  await deletePersonalData(context, memberId);
  await recordAuditEntries(context, [{ action: 'memberAnonymized', memberId }]);
}

/** Deletes a member's row, or throws `memberHasHistory` when pot or hour entries reference it. */
export async function deleteMember(context: MemberChangeContext, memberId: string): Promise<void> {
  const { db } = context;
  const { canDelete } = await getDeletionImpact(context, 'member', memberId);
  if (!canDelete) {
    throw new ApplicationError(
      'memberHasHistory',
      `member ${memberId} has pot entries or hour entries`,
    );
  }
  await deletePersonalData(context, memberId);
  await db.updateTable('tasks').set(openTaskValues).where('assigneeId', '=', memberId).execute();
  await db.deleteFrom('contracts').where('memberId', '=', memberId).execute();
  await db.deleteFrom('members').where('id', '=', memberId).execute();
  await recordAuditEntries(context, [{ action: 'memberDeleted', memberId }]);
}
