export const pot = `
create type pot_entry_kind as enum ('beer', 'lemonade', 'deposit');

create table pot_prices (
  club_id uuid not null,
  team_id uuid primary key,
  beer_cents integer check (beer_cents >= 0),
  lemonade_cents integer check (lemonade_cents >= 0),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);

create table pot_entries (
  id uuid primary key,
  -- Orders entries with equal created_at.
  sequence_number bigint generated always as identity,
  club_id uuid not null,
  team_id uuid not null,
  member_id uuid not null,
  -- Null when the member logged the entry themselves.
  logged_by_id uuid,
  kind pot_entry_kind not null,
  units smallint not null check (units between 1 and 24),
  amount_cents integer not null check (amount_cents >= 0 or (kind = 'deposit' and note is not null)),
  note text,
  created_at timestamptz not null,
  voided boolean not null default false,
  -- Every balance is a sum of this column.
  balance_change_cents integer not null generated always as (
    case when voided then 0 when kind = 'deposit' then amount_cents else -amount_cents end
  ) stored,
  foreign key (club_id, team_id) references teams (club_id, id),
  foreign key (club_id, member_id) references members (club_id, id),
  foreign key (club_id, logged_by_id) references members (club_id, id)
);
create index on pot_entries (team_id, created_at, sequence_number);
create index on pot_entries (team_id, member_id) include (balance_change_cents);
create index on pot_entries (member_id);
create index on pot_entries (logged_by_id) where logged_by_id is not null;
`;
