export const questionsAndClubEvents = `
alter table activities
  drop constraint activities_check,
  add constraint activities_training_team_check check (team_id is not null or type <> 'training'),
  drop constraint activities_check4,
  add constraint activities_home_team_check
    check (home_team_name is not null or team_id is not null or type <> 'match'),
  add column question text,
  add constraint activities_question_check
    check (question is null or (type = 'event' and team_id is not null));
create index on activities (club_id, ends_at) where type = 'event' and team_id is null;

-- Unlike an answer, a reply does not depend on the event's date.
create table event_replies (
  activity_id uuid not null references activities on delete cascade,
  member_id uuid not null references members on delete cascade,
  -- Null for a removed reply, whose row keeps an older queued one from being stored.
  reply text,
  answered_at timestamptz not null,
  session_id uuid,
  sequence_number bigint,
  primary key (activity_id, member_id)
);
create index on event_replies (member_id);

-- Null for an answer to a club event.
alter table attendance alter column team_id drop not null;

-- The counterpart of participations for club events: one row for each event and active member.
-- It has no aggregate, so a condition on member_id reads only that member's rows.
create view club_participations as
select
  activities.id as activity_id, members.id as member_id,
  members.name, members.search_name, members.photo_file_id,
  null::uuid as team_id, 'player'::participant_group as participant_group,
  case when absence.member_id is null then coalesce(answer.state, 'unknown') else 'absent' end as state,
  case when absence.member_id is null then answer.reason else absence.reason end as reason,
  absence.end_date as away_until,
  absence.declared_at as away_declared_at
from activities
join members on members.club_id = activities.club_id and members.status = 'active'
left join attendance answer
  on answer.activity_id = activities.id and answer.local_date = activities.local_date
  and answer.member_id = members.id and answer.state <> 'unknown'
left join absence_days absence
  on absence.member_id = members.id and absence.local_date = activities.local_date
  and absence.declared_at < activities.ends_at
  and absence.declared_at > coalesce(answer.answered_at, '-infinity')
where activities.type = 'event' and activities.team_id is null;
`;
