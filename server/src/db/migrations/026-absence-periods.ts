export const absencePeriods = `
create table absence_periods (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  reason text,
  idempotency_key text,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on absence_periods (member_id, end_date);

-- One row for each date that any period of a member covers, with the values of the one that ends last.
create table absence_days (
  member_id uuid not null references members on delete cascade,
  local_date date not null,
  end_date date not null,
  reason text,
  -- The row overrides older answers, on activities that end after this instant.
  declared_at timestamptz not null,
  primary key (member_id, local_date)
);

-- away_until and away_declared_at are set while an absence day determines the state.
-- is_optional marks a manager on a training, who can answer but is not listed or asked until then.
create or replace view participations as
select
  activities.id as activity_id, side.team_id, participant.member_id, participant_group, is_former,
  case when absence.member_id is null then participant.state else 'absent' end as state,
  case when absence.member_id is null then participant.reason else absence.reason end as reason,
  absence.end_date as away_until,
  absence.declared_at as away_declared_at,
  is_optional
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
    max(reason) as reason,
    max(answered_at) filter (where state <> 'unknown') as answered_at,
    bool_and(is_optional) as is_optional
  from (
    select
      member_id,
      case
        when role in ('player', 'captain') then 'player'::participant_group
        when role = 'parent' then 'parent'
        else 'staff'
      end as listed_group,
      null::participant_group as answer_group, null::attendance_state as state,
      null::text as reason, null::timestamptz as answered_at,
      role = 'manager' and activities.type = 'training' as is_optional
    from team_audience
    where team_id = side.team_id and (role <> 'parent' or activities.invites_parents)
    union all
    select
      member_id, case role when 'substitute' then 'player'::participant_group else 'staff' end,
      null, null, null, null, false
    from activity_assignments where activity_id = activities.id and team_id = side.team_id
    union all
    select
      member_id, null, case team_id when side.team_id then participant_group end,
      state, reason, answered_at, state = 'unknown'
    from attendance where activity_id = activities.id and local_date = activities.local_date
  ) sources
  group by member_id
  having coalesce(max(listed_group), max(answer_group)) is not null
) participant
left join absence_days absence
  on absence.member_id = participant.member_id and absence.local_date = activities.local_date
  and absence.declared_at < activities.ends_at
  and absence.declared_at > coalesce(participant.answered_at, '-infinity')
where side.team_id is not null;
`;
