export const messages = `
create table messages (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  team_id uuid not null,
  author_id uuid not null,
  body text not null,
  created_at timestamptz not null,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, author_id) references members (club_id, id) on delete cascade
);
`;
