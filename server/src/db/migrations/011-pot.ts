export const pot = `
create type pot_entry_kind as enum ('beer', 'lemonade', 'deposit');

create table pot_entries (
  id uuid primary key,
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  kind pot_entry_kind not null,
  units smallint not null,
  amount_cents integer not null,
  created_at timestamptz not null,
  voided boolean not null default false,
  foreign key (club_id, team_id) references teams (club_id, id),
  foreign key (club_id, member_id) references members (club_id, id)
);
`;
