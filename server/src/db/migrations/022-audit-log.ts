export const auditLog = `
create type audit_action as enum (
  'emailChanged', 'emailRemoved', 'phoneChanged',
  'adminGranted', 'adminRevoked',
  'parentLinked', 'parentUnlinked',
  'roleAdded', 'roleEnded',
  'memberCreated', 'memberRenamed', 'memberSignedOut', 'memberDeactivated', 'memberReactivated',
  'memberAnonymized', 'memberDeleted',
  'membersImported', 'matchesImported', 'pouleImported'
);

-- The member ids have no foreign keys, because an entry outlives a deleted member.
create table audit_entries (
  id bigint primary key generated always as identity,
  club_id uuid not null references clubs,
  action audit_action not null,
  actor_id uuid not null,
  member_id uuid,
  parent_id uuid,
  team_name text,
  role team_role,
  row_count integer,
  is_import boolean not null,
  created_at timestamptz not null
);
create index on audit_entries (club_id, id);
create index on audit_entries (club_id, action, id);
create index on audit_entries (created_at);

-- The other member who entered this member's address, or whose former address it is.
alter table members add column email_source_id uuid references members on delete set null;
create index on members (email_source_id) where email_source_id is not null;

alter type notification_kind add value if not exists 'account';
`;
