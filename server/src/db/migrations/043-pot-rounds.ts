export const potRounds = `
-- A round without entries was voided before its own request arrived.
create table pot_rounds (
  id uuid primary key,
  club_id uuid not null,
  team_id uuid not null,
  unique (club_id, id),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);
create index on pot_rounds (team_id);

alter table pot_entries
  add column round_id uuid,
  add foreign key (club_id, round_id) references pot_rounds (club_id, id);
create index on pot_entries (round_id) where round_id is not null;
`;
