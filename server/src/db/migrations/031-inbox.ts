export const inbox = `
-- The content of a notification, stored once for all of its recipients.
create table notifications (
  id uuid primary key,
  -- Orders the rows that have the same created_at.
  sequence_number bigint not null generated always as identity,
  transaction_id bigint not null default txid_current(),
  club_id uuid not null references clubs,
  created_at timestamptz not null,
  kind notification_kind not null,
  topic text,
  target jsonb not null,
  texts jsonb not null,
  -- A recipient keeps their entry while they are in each of these audiences.
  audiences jsonb not null,
  named_member_ids uuid[] not null
);
create index on notifications (club_id);

-- member_id has no foreign key, whose check would lock every member of a club for one news item.
create table inbox_entries (
  notification_id uuid not null references notifications on delete cascade,
  member_id uuid not null,
  -- Repeats notifications.created_at, so that the unread count needs no join.
  created_at timestamptz not null,
  is_read boolean not null default false,
  primary key (notification_id, member_id)
);
create index on inbox_entries (member_id, is_read, created_at);

-- A device without a language uses its member's.
alter table devices alter language drop not null, alter language drop default;

alter table pending_pushes
  add column failure_count integer not null default 0,
  add column first_attempt_at timestamptz,
  add column next_attempt_at timestamptz not null default 'epoch';
drop index pending_pushes_platform_id_idx;
create index on pending_pushes (platform, next_attempt_at, id);
create index on pending_pushes (device_id) where failure_count > 0;
`;
