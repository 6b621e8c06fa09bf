export const playerPeriods = `
-- The periods in which a member had a player role in a team.
create table player_periods (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  -- Null for a role that is older than this table. Such a period covers every earlier activity.
  joined_at timestamptz,
  left_at timestamptz,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on player_periods (member_id, team_id);
-- member_id is first, or a lookup of many members would scan this whole index for each of them.
create unique index on player_periods (member_id, team_id) where left_at is null;

insert into player_periods (club_id, team_id, member_id)
select club_id, team_id, member_id from team_roles where role in ('player', 'captain')
union
select club_id, team_id, member_id from archived_team_roles where role in ('player', 'captain');
`;
