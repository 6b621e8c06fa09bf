export const repeatedImports = `
-- A federation reuses its match numbers in later seasons.
alter table activities drop constraint activities_club_id_match_number_key;

-- The names that a club location has had, which files can still use.
create table former_location_names (
  location_id uuid not null references locations on delete cascade,
  name text not null,
  primary key (location_id, name)
);

-- The hash of the table that a file last gave. A stored table that differs was edited in the app.
alter table poules add column imported_table_hash text;
`;
