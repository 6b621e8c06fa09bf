export const automaticReminders = `
create type reminder_scope as enum ('off', 'matchesAndEvents', 'all');
alter table teams add column reminder_scope reminder_scope not null default 'matchesAndEvents';

-- The date, in the club's time zone, of its latest run of automatic reminders.
create table reminder_runs (
  club_id uuid primary key references clubs,
  local_date date not null
);

-- Like an answer, a row of the next two tables counts while local_date equals the activity's.
create table answer_reminders (
  activity_id uuid not null references activities on delete cascade,
  local_date date not null,
  member_id uuid not null references members on delete cascade,
  -- The latest reminder, manual or automatic.
  reminded_at timestamptz,
  has_automatic_reminder boolean not null default false,
  primary key (activity_id, local_date, member_id)
);

create table reported_dropouts (
  activity_id uuid not null references activities on delete cascade,
  local_date date not null,
  member_id uuid not null references members on delete cascade,
  primary key (activity_id, local_date, member_id)
);

-- Set when this answer replaced 'present': the first answered_at of those consecutive answers.
alter table attendance add column was_present_since timestamptz;

-- A push that is still pending at expires_at is dropped.
alter table pending_notifications add column expires_at timestamptz;
alter table pending_pushes add column expires_at timestamptz;

-- The reminders that were due before this migration count as sent.
insert into reminder_runs (club_id, local_date)
select id, (now() at time zone time_zone - interval '18 hours')::date from clubs;

insert into answer_reminders (activity_id, local_date, member_id, has_automatic_reminder)
select activities.id, activities.local_date, member_id, true
from activities
join reminder_runs using (club_id)
cross join lateral (
  select distinct member_id from participations where activity_id = activities.id
) participant
where starts_at > now() and activities.local_date <= reminder_runs.local_date + 3;
`;
