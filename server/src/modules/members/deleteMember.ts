import { sql } from 'kysely';

import type { Language } from '@stickside/contract';

import type { Database } from '../../db/database';
import { ApplicationError } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { reopenTasks } from '../activities/releaseDuties';
import { getDeletionImpact } from '../admin/deletionImpact';
import { lockMember } from '../directory/memberQueries';
import { deactivateMember } from './memberStatus';

const anonymousNames: Record<Language, string> = { en: 'Former member', nl: 'Oud-lid' };

async function deleteUnusedPhoto(db: Database, fileId: string): Promise<void> {
  const owners = db.selectFrom('members').select('id').where('photoFileId', '=', fileId);
  await db
    .deleteFrom('files')
    .where('id', '=', fileId)
    .where(eb => eb.not(eb.exists(owners)))
    .execute();
}

/** Deletes what a member wrote and their preferences. */
async function deletePersonalContent(db: Database, memberId: string): Promise<void> {
  const contractIds = db.selectFrom('contracts').select('id').where('memberId', '=', memberId);
  const statements = [
    db.updateTable('attendance').set({ reason: null }).where('memberId', '=', memberId),
    db.updateTable('hourEntries').set({ note: null }).where('contractId', 'in', contractIds),
    db.updateTable('messageReports').set({ reason: null }).where('reporterId', '=', memberId),
    db.deleteFrom('messages').where('authorId', '=', memberId),
    db.deleteFrom('conversationReads').where('memberId', '=', memberId),
    db.deleteFrom('memberBlocks').where(eb => eb.or({ blockerId: memberId, blockedId: memberId })),
    db.deleteFrom('notificationSettings').where('memberId', '=', memberId),
  ];
  for (const statement of statements) await statement.execute();
}

/**
 * Deletes a member's personal data. The row stays, so that pot entries and hours keep adding up.
 * `context.db` is a transaction.
 */
export async function anonymizeMember(context: MemberContext, memberId: string): Promise<void> {
  const { db } = context;
  const { language, photoFileId } = await lockMember(context, memberId);
  await deactivateMember(context, memberId);
  await db
    .updateTable('members')
    .set({
      status: 'deleted',
      name: anonymousNames[language],
      email: null,
      phone: null,
      memberNumber: null,
      photoFileId: null,
    })
    .where('id', '=', memberId)
    .execute();
  await deletePersonalContent(db, memberId);
  if (photoFileId) await deleteUnusedPhoto(db, photoFileId);
}

/** Deletes a member's row, or throws 409 when history needs it. `context.db` is a transaction. */
export async function deleteMember(context: MemberContext, memberId: string): Promise<void> {
  const { db } = context;
  const { canDelete } = await getDeletionImpact(context, 'member', memberId);
  if (!canDelete) {
    throw new ApplicationError(
      'memberHasHistory',
      `member ${memberId} has pot entries or hour entries`,
    );
  }
  await anonymizeMember(context, memberId);
  await reopenTasks(db, sql`assignee_id = ${memberId}`);
  await db.deleteFrom('contracts').where('memberId', '=', memberId).execute();
  await db.deleteFrom('members').where('id', '=', memberId).execute();
}
