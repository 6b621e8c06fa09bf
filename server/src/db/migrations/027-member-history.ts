export const memberHistory = `
-- What was replaced or removed in the app, so that an import of an older list does not restore it.
-- Each hash is keyed with the server's secret.
create table former_member_values (
  member_id uuid not null references members on delete cascade,
  field text not null,
  value_hash text not null,
  primary key (member_id, value_hash)
);

create table deleted_member_hashes (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name_hashes text[] not null,
  number_hashes text[] not null
);
create index on deleted_member_hashes (club_id);

create table removed_parent_links (
  club_id uuid not null,
  parent_id uuid not null,
  child_id uuid not null,
  primary key (parent_id, child_id),
  foreign key (club_id, parent_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, child_id) references members (club_id, id) on delete cascade
);
create index on removed_parent_links (child_id);

create table removed_team_roles (
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  role team_role not null,
  primary key (team_id, member_id, role),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on removed_team_roles (member_id);
`;
