export const signIn = `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  token_hash text not null unique,
  created_at timestamptz not null
);
create index on sessions (member_id);

create table email_codes (
  email text not null,
  purpose text not null,
  code_hash text not null,
  wrong_attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table rate_limits (
  key text primary key,
  hit_count integer not null,
  window_ends_at timestamptz not null
);
`;
