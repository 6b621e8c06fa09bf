export const activities = `
create type activity_type as enum ('match', 'training', 'event');
create type activity_status as enum ('scheduled', 'cancelled', 'played');
create type assignment_role as enum ('referee', 'trainer', 'substitute');

create table locations (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  parent_id uuid check (parent_id <> id),
  name text not null,
  address text,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  check ((lat is null) = (lng is null)),
  unique (club_id, id),
  foreign key (club_id, parent_id) references locations (club_id, id) on delete cascade
);

create table activities (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  type activity_type not null,
  status activity_status not null default 'scheduled',
  team_id uuid check (team_id is not null or type = 'match'),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- The day of starts_at in the club's time zone; the trigger below replaces the default.
  local_date date not null default 'epoch',
  is_time_known boolean not null default true,
  cancel_reason text,
  -- Tells a retried create from another caller's use of the same id.
  created_by uuid,
  -- Matches
  match_number text,
  opponent text check (opponent is not null or type <> 'match'),
  opponent_team_id uuid check (opponent_team_id <> team_id),
  home_team_name text check (home_team_name is not null or team_id is not null),
  is_home boolean not null default true,
  is_practice boolean not null default false,
  score_home smallint check (score_home >= 0),
  score_away smallint check (score_away >= 0),
  referee_names text[] not null default '{}',
  referee_codes text[] not null default '{}',
  -- Trainings
  series_id uuid,
  -- Events
  title text check (title is not null or type <> 'event'),
  description text,
  invites_parents boolean not null default false,
  check ((score_home is null) = (score_away is null)),
  unique (id, club_id),
  unique (club_id, match_number),
  foreign key (club_id, created_by) references members (club_id, id) on delete set null (created_by),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, opponent_team_id) references teams (club_id, id)
    on delete set null (opponent_team_id)
);
create index on activities (team_id, ends_at, starts_at);
create index on activities (team_id, ends_at) include (starts_at, is_time_known)
  where type = 'match' and status = 'scheduled';
create index on activities (opponent_team_id, ends_at) where opponent_team_id is not null;
create index on activities (club_id, type, starts_at, id);
create index on activities (club_id, starts_at, id) where status = 'played';
create index on activities (series_id) where series_id is not null;

create function set_activity_local_date() returns trigger language plpgsql as $$
begin
  select (new.starts_at at time zone time_zone)::date into new.local_date
  from clubs where id = new.club_id;
  return new;
end
$$;
create trigger set_local_date before insert or update of starts_at on activities
  for each row execute function set_activity_local_date();

-- What each of an activity's teams keeps for itself. A missing row reads as the defaults.
create table activity_sides (
  club_id uuid not null,
  activity_id uuid not null,
  team_id uuid not null,
  meet_at timestamptz,
  note text,
  codes text[] not null default '{}',
  reminded_at timestamptz,
  primary key (activity_id, team_id),
  foreign key (activity_id, club_id) references activities (id, club_id) on delete cascade,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);

create table activity_locations (
  club_id uuid not null,
  activity_id uuid not null,
  location_id uuid not null,
  position smallint not null,
  primary key (activity_id, location_id) include (position),
  foreign key (activity_id, club_id) references activities (id, club_id) on delete cascade,
  foreign key (club_id, location_id) references locations (club_id, id) on delete cascade
);
create index on activity_locations (location_id) include (activity_id);

-- Members who take part in one activity, whatever their teams.
create table activity_assignments (
  club_id uuid not null,
  activity_id uuid not null,
  member_id uuid not null,
  role assignment_role not null,
  team_id uuid check ((team_id is null) = (role = 'referee')),
  primary key (activity_id, member_id, role) include (team_id),
  foreign key (activity_id, club_id) references activities (id, club_id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);
create index on activity_assignments (member_id);
`;
