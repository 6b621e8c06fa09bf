export const hours = `
create table contracts (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  title text not null,
  hours_per_week numeric(5, 2) not null check (hours_per_week between 0 and 168),
  file_id uuid,
  unique (club_id, id),
  foreign key (club_id, member_id) references members (club_id, id),
  foreign key (club_id, file_id) references files (club_id, id)
);
create index on contracts (member_id);

create table hour_entries (
  id uuid primary key default gen_random_uuid(),
  -- Orders entries with equal date.
  sequence_number bigint generated always as identity,
  club_id uuid not null,
  contract_id uuid not null,
  date date not null,
  hours numeric(4, 2) not null check (hours between 0 and 24),
  note text,
  foreign key (club_id, contract_id) references contracts (club_id, id)
);
create index on hour_entries (contract_id, date);
`;
