export const standings = `
create table standing_rows (
  club_id uuid not null,
  poule_id uuid not null,
  position smallint not null,
  team_name text not null,
  team_id uuid,
  played integer not null,
  won integer not null,
  drawn integer not null,
  lost integer not null,
  goals_for integer not null,
  goals_against integer not null,
  points integer not null,
  primary key (poule_id, position),
  foreign key (club_id, poule_id) references poules (club_id, id) on delete cascade,
  foreign key (club_id, team_id) references teams (club_id, id) on delete set null (team_id)
);
`;
