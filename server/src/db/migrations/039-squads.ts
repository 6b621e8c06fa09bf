export const squads = `
alter table teams add column required_player_count smallint check (required_player_count > 0);

-- Separate from team_roles, so that a row outlasts the replacement of one player role by another.
-- It applies only while the member has a player role in the team.
create table player_details (
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  shirt_number smallint check (shirt_number >= 0),
  is_keeper boolean not null default false,
  primary key (team_id, member_id),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on player_details (member_id);

-- A default answer replaces no other answer, and an older answer still replaces it.
alter table attendance add column is_default boolean not null default false;
`;
