import { sql, type ExpressionBuilder, type QueryCreator, type Selectable } from 'kysely';

import type { Database } from '../../db/database';
import { matchAnyRow } from '../../db/expressions';
import type { DB, PendingNotifications } from '../../db/tables';
import { defaultDeviceLanguage } from './registerDevice';

const batchSize = 100;

type BatchTables = DB & { batch: Selectable<PendingNotifications> };

/** Selects each device in the audience of a row of `batch` once. */
function selectAudienceDevices(eb: ExpressionBuilder<BatchTables, 'batch'>) {
  const clubDevices = eb
    .selectFrom('devices')
    .selectAll('devices')
    .whereRef('devices.clubId', '=', 'batch.clubId');
  const memberDevices = clubDevices
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .where('sessions.memberId', '=', eb.fn.any('batch.memberIds'))
    .where(device => device.not(device('devices.id', '=', eb.fn.any('batch.excludedDeviceIds'))));
  // The text can include its member's private notices, so the device must still have that session.
  const followerDevices = clubDevices
    .where('devices.id', '=', eb.fn.any('batch.followerDeviceIds'))
    .where('devices.sessionId', 'is not distinct from', device => {
      const index = device.fn('array_position', ['batch.followerDeviceIds', 'devices.id']);
      return sql<string | null>`${device.ref('batch.followerSessionIds')}[${index}]`;
    });
  return clubDevices
    .where(eb.ref('batch.isClubWide'))
    .unionAll(memberDevices)
    .unionAll(followerDevices);
}

/** Selects a push for each row of `batch` and each device that follows its team or has its kind enabled. */
function selectPushes(db: QueryCreator<BatchTables>) {
  return db
    .selectFrom('batch')
    .crossJoinLateral(eb => selectAudienceDevices(eb).as('device'))
    .leftJoin('sessions', 'sessions.id', 'device.sessionId')
    .leftJoin('members', 'members.id', 'sessions.memberId')
    .leftJoin('notificationSettings as setting', join =>
      join.onRef('setting.memberId', '=', 'members.id').onRef('setting.kind', '=', 'batch.kind'),
    )
    .select(['device.id', 'device.sessionId', 'device.platform', 'batch.target', 'batch.expiresAt'])
    .select(eb => {
      const language = eb.fn.coalesce(
        'device.language',
        'members.language',
        sql.lit(defaultDeviceLanguage),
      );
      const text = sql`${eb.ref('batch.texts')} -> ${language}::text`;
      return [sql`${text} ->> 'title'`.as('title'), sql`${text} ->> 'body'`.as('body')];
    })
    .where('device.isRejected', 'is', false)
    .where(eb => {
      const isFollower = eb('device.id', '=', eb.fn.any('batch.followerDeviceIds'));
      return eb.or([
        eb.and([eb('members.id', 'is', null), isFollower.or('device.isNewsEnabled', 'is', true)]),
        eb.and([
          eb('members.status', '=', 'active'),
          eb.not(eb('members.id', '=', eb.fn.any('batch.excludedMemberIds'))),
          isFollower.or('setting.isEnabled', 'is not', false),
        ]),
      ]);
    })
    .orderBy('batch.id');
}

/**
 * Atomically replaces the oldest pending notifications with one pending push per device.
 * Returns whether the batch was full.
 */
export async function fanOutNotifications(db: Database): Promise<boolean> {
  // eslint-disable-next-line no-restricted-syntax -- The statement that locks the rows also deletes them.
  const oldestIds = db
    .selectFrom('pendingNotifications')
    .select('id')
    .orderBy('id')
    .limit(sql.lit(batchSize))
    .forUpdate()
    .skipLocked();
  const rows = await db
    .with('batch', creator =>
      creator
        .deleteFrom('pendingNotifications')
        .where('id', '=', matchAnyRow(oldestIds))
        .returningAll(),
    )
    .with('pushes', creator =>
      creator
        .insertInto('pendingPushes')
        .columns(['deviceId', 'sessionId', 'platform', 'target', 'expiresAt', 'title', 'body'])
        .expression(selectPushes(creator)),
    )
    .selectFrom('batch')
    .select('id')
    .execute();
  return rows.length === batchSize;
}
