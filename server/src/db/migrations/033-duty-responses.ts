export const dutyResponses = `
create type assignment_state as enum ('assigned', 'accepted');

-- Only a referee accepts an assignment.
alter table activity_assignments
  add column state assignment_state not null default 'assigned',
  add column assigned_by uuid,
  add foreign key (club_id, assigned_by) references members (club_id, id)
    on delete set null (assigned_by);
create index on activity_assignments (assigned_by) where assigned_by is not null;

create table duty_declines (
  club_id uuid not null,
  activity_id uuid not null,
  member_id uuid not null,
  -- Null for a referee.
  task_id uuid references tasks on delete cascade,
  -- A decline counts while this is the date of its activity.
  local_date date not null,
  reason text,
  position bigint primary key generated always as identity,
  foreign key (activity_id, club_id) references activities (id, club_id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on duty_declines (activity_id);
create index on duty_declines (member_id);
create index on duty_declines (task_id) where task_id is not null;

alter table activities add column required_referee_count smallint not null default 2
  check (required_referee_count between 0 and 2);

alter table members add column is_referee_coordinator boolean not null default false;
alter type audit_action add value 'coordinatorGranted';
alter type audit_action add value 'coordinatorRevoked';
`;
