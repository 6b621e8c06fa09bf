export const attendance = `
create type attendance_state as enum ('unknown', 'present', 'absent');
create type participant_group as enum ('player', 'parent', 'staff');

create table attendance (
  id uuid not null default gen_random_uuid(),
  activity_id uuid not null references activities on delete cascade,
  -- An answer counts only while this equals the activity's local_date.
  local_date date not null,
  member_id uuid not null references members on delete cascade,
  -- The list and group at the time of the answer, which outlive the member's role.
  team_id uuid not null references teams on delete cascade,
  participant_group participant_group not null,
  state attendance_state not null,
  reason text check (reason is null or state = 'absent'),
  answered_at timestamptz not null,
  session_id uuid,
  sequence_number bigint,
  primary key (activity_id, local_date, member_id)
) with (fillfactor = 90);
create index on attendance (member_id);
`;
