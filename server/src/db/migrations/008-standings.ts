export const standings = `
create table standing_rows (
  club_id uuid not null,
  poule_id uuid not null,
  position smallint not null,
  team_name text not null,
  team_id uuid,
  played smallint not null,
  won smallint not null,
  drawn smallint not null,
  lost smallint not null,
  goals_for smallint not null,
  goals_against smallint not null,
  points smallint not null,
  primary key (poule_id, position),
  foreign key (club_id, poule_id) references poules (club_id, id) on delete cascade,
  foreign key (club_id, team_id) references teams (club_id, id) on delete set null (team_id)
);
`;
