import type { Clash } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from './activityRecord';

interface ClashRow {
  activityId: string;
  memberId: string;
  type: Clash['type'];
  startsAt: Date;
}

// The lower bound on starts_at keeps the index scan to the activities of about one day.
// `materialized` makes the attendance lookup run only for the rows of `memberIds`.
const selectClashes = definePreparedQuery<
  [clubId: string, from: Date, to: Date, memberIds: string[]],
  ClashRow
>(
  'selectClashes',
  `with overlaps_by_member as materialized (
    select id, local_date, starts_at, participant.*
    from activities
    cross join lateral (
      select member_id, case activities.type when 'match' then 'plays' else 'trains' end as type
      from team_roles
      where team_id in (activities.team_id, activities.opponent_team_id)
        and (role in ('player', 'captain')
          or (activities.type = 'training' and role in ('trainer', 'coach')))
      union all
      select member_id,
        case role when 'referee' then 'referees' when 'trainer' then 'trains' else 'plays' end
      from activity_assignments where activity_id = activities.id
    ) participant
    where club_id = $1 and activities.type in ('match', 'training')
      and starts_at > $2::timestamptz - interval '24 hours' and starts_at < $3 and ends_at > $2
      and is_time_known and status <> 'cancelled'
      and member_id in (select unnest((select $4::uuid[])))
  )
  select id as "activityId", member_id as "memberId", type, starts_at as "startsAt"
  from overlaps_by_member overlap
  where type = 'referees' or not exists (
    select from attendance
    where activity_id = overlap.id and local_date = overlap.local_date
      and member_id = overlap.member_id and state = 'absent')
  order by starts_at, id`,
);

/**
 * Returns the earliest clash with `match` of each of `memberIds`. Taking part in `match` itself as
 * `compatibleType` is no clash, nor is an activity that has no time or that the member is absent from.
 */
export async function findClashes(
  { db, caller }: MemberContext,
  match: ActivityRecord,
  memberIds: string[],
  compatibleType: Clash['type'],
): Promise<Map<string, Clash>> {
  const rows = match.isTimeKnown
    ? await selectClashes(db, caller.club.id, match.startsAt, match.endsAt, memberIds)
    : [];
  const clashes = new Map<string, Clash>();
  for (const { activityId, memberId, type, startsAt } of rows) {
    if (clashes.has(memberId) || (activityId === match.id && type === compatibleType)) continue;
    clashes.set(memberId, { type, startsAt: startsAt.toISOString() });
  }
  return clashes;
}
