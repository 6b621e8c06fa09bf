import { notificationKinds, type NotificationSettings } from '@stickside/contract';

import type { MemberContext } from '../../context';

const defaultSettings: NotificationSettings = {
  news: true,
  activityChange: true,
  duty: true,
  reminder: true,
  message: true,
};

export async function getNotificationSettings({
  db,
  caller,
}: MemberContext): Promise<NotificationSettings> {
  const rows = await db
    .selectFrom('notificationSettings')
    .select(['kind', 'isEnabled'])
    .where('memberId', '=', caller.memberId)
    .execute();
  return { ...defaultSettings, ...Object.fromEntries(rows.map(row => [row.kind, row.isEnabled])) };
}

export async function updateNotificationSettings(
  context: MemberContext,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const { db, caller } = context;
  const rows = notificationKinds.flatMap(kind => {
    const isEnabled = changes[kind];
    return isEnabled === undefined ? [] : { memberId: caller.memberId, kind, isEnabled };
  });
  if (rows.length > 0) {
    await db
      .insertInto('notificationSettings')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .columns(['memberId', 'kind'])
          .doUpdateSet(eb => ({ isEnabled: eb.ref('excluded.isEnabled') })),
      )
      .execute();
  }
  return getNotificationSettings(context);
}
