export const participations = `
-- The attendance lists: one row for each activity, side and member, with the answer for the
-- activity's current date. is_former marks a member who answered and is no longer on the list.
create view participations as
select activities.id as activity_id, side.team_id, participation.*
from activities
cross join lateral (values (team_id), (opponent_team_id)) side (team_id)
cross join lateral (
  select
    member_id,
    -- A member with several groups is a player before staff, and staff (the enum's max) before a parent.
    case
      when bool_or(listed_group = 'player') then 'player'
      else coalesce(max(listed_group), max(answer_group))
    end as participant_group,
    max(listed_group) is null as is_former,
    coalesce(max(state), 'unknown') as state,
    max(reason) as reason
  from (
    select
      member_id,
      case
        when role in ('player', 'captain') then 'player'::participant_group
        when role = 'parent' then 'parent'
        else 'staff'
      end as listed_group,
      null::participant_group as answer_group, null::attendance_state as state, null::text as reason
    from team_audience
    where team_id = side.team_id and (role <> 'parent' or activities.invites_parents)
    union all
    select
      member_id, case role when 'substitute' then 'player'::participant_group else 'staff' end,
      null, null, null
    from activity_assignments where activity_id = activities.id and team_id = side.team_id
    union all
    select member_id, null, case team_id when side.team_id then participant_group end, state, reason
    from attendance where activity_id = activities.id and local_date = activities.local_date
  ) sources
  group by member_id
  having coalesce(max(listed_group), max(answer_group)) is not null
) participation
where side.team_id is not null;
`;
