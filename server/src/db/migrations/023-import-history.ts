export const importHistory = `
-- The names and short names that a team has had, which files can still use.
create table former_team_names (
  club_id uuid not null,
  team_id uuid not null,
  name text not null,
  primary key (team_id, name),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);

-- The values that files last gave for a match. A stored value that differs was edited in the app.
create table imported_matches (
  club_id uuid not null references clubs,
  -- Not a foreign key: a row without its activity marks a match that was deleted in the app.
  match_id uuid not null,
  home_key text not null,
  away_key text not null,
  date date not null,
  time text,
  end_time text,
  location_key text,
  pitch_key text,
  address_key text,
  home_codes text[],
  away_codes text[],
  referee_codes text[],
  -- Hashes, so that a deleted member's name is not readable.
  referee_hashes text[],
  score text,
  has_placeholder_score boolean not null,
  is_cancelled boolean,
  is_practice boolean,
  primary key (club_id, match_id)
);
`;
