export const teams = `
create type team_role as enum ('player', 'captain', 'trainer', 'coach', 'manager', 'parent');

create table teams (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name text not null,
  short_name text,
  category text not null,
  poule_id uuid,
  is_archived boolean not null default false,
  unique (club_id, id),
  foreign key (club_id, poule_id) references poules (club_id, id) on delete set null (poule_id)
);
create index on teams (poule_id);

create table team_roles (
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  role team_role not null,
  primary key (team_id, member_id, role),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on team_roles (member_id) include (team_id, role);

-- Archiving a team moves its roles here, so that team_roles holds only roles that give rights.
create table archived_team_roles (
  like team_roles including indexes,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);

-- A team's members, plus its players' parents with the role 'parent'. One row per role.
create view team_audience as
  select team_id, member_id, role from team_roles
  union all
  select team_id, parent_id, 'parent'::team_role
  from team_roles join parent_links on child_id = member_id
  where role in ('player', 'captain');
`;
