export const poules = `
create type ranking_rule as enum ('wins', 'goalDifference');

create table poules (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name text not null,
  ranking_rule ranking_rule not null default 'wins',
  unique (club_id, id)
);
`;
