import { sql } from 'kysely';

import type { Database } from '../../db/database';

const batchSize = 100;

/** Selects each device in the audience of `notification` once. */
const audienceDevicesSql = sql`
  select devices.* from devices
  where notification.is_club_wide and club_id = notification.club_id
  union all
  select devices.*
  from (
    select unnest(notification.member_ids) as member_id
  ) audience
  join sessions using (member_id)
  join devices on devices.session_id = sessions.id and devices.club_id = notification.club_id`;

/**
 * Atomically replaces the oldest pending notifications with one pending push per device.
 * Returns whether more can remain.
 */
export async function fanOutNotifications(db: Database): Promise<boolean> {
  const { rows } = await sql`
    with batch as (
      delete from pending_notifications
      where id = any(array(
        select id from pending_notifications order by id limit ${batchSize} for update skip locked))
      returning *
    ), pushes as (
      insert into pending_pushes (device_id, session_id, platform, title, body, target)
      select device.id, device.session_id, device.platform, content.title, content.body,
        notification.target
      from batch notification
      cross join lateral (${audienceDevicesSql}) device
      left join sessions on sessions.id = device.session_id
      left join members on members.id = sessions.member_id
      left join notification_settings setting
        on setting.member_id = members.id and setting.kind = notification.kind
      cross join lateral jsonb_to_record(
        notification.texts -> coalesce(members.language, device.language)::text
      ) as content (title text, body text)
      where not device.is_rejected and case
        when members.id is null then device.is_news_enabled
        else members.status = 'active'
          and members.id <> all(notification.excluded_member_ids)
          and setting.is_enabled is not false
      end
      order by notification.id
    )
    select id from batch
  `.execute(db);
  return rows.length === batchSize;
}
