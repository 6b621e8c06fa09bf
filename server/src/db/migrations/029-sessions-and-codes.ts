export const sessionsAndCodes = `
alter table sessions
  add column device_name text,
  add column renewed_at timestamptz,
  add column last_seen_at timestamptz not null
    generated always as (greatest(created_at, renewed_at)) stored;
-- The idle time of an existing session counts from this migration.
update sessions set renewed_at = now();

-- One request stores a code for each member with the address, under its client's network address.
alter table email_codes
  drop constraint email_codes_pkey,
  drop column wrong_attempt_count,
  add column network text not null default '',
  add column member_id uuid references members on delete cascade,
  add primary key (email, purpose, network, code_hash);
`;
