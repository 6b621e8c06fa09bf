export const notifications = `
create type device_platform as enum ('ios', 'android');
create type notification_kind as enum ('news', 'activityChange', 'duty', 'reminder', 'message');

-- A device without a session is a guest's. Ending a session unlinks its device.
create table devices (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  session_id uuid references sessions on delete set null,
  platform device_platform not null,
  token text not null unique,
  -- These two apply while the device is a guest's.
  language language not null default 'nl',
  is_news_enabled boolean not null default true,
  -- Set when the platform rejects the token; the next registration clears it.
  is_rejected boolean not null default false
);
create index on devices (club_id);
create index on devices (session_id);

-- A kind without a row is enabled.
create table notification_settings (
  member_id uuid not null references members on delete cascade,
  kind notification_kind not null,
  is_enabled boolean not null,
  primary key (member_id, kind)
);

-- Notifications whose audience is not yet resolved to devices.
create table pending_notifications (
  id bigint primary key generated always as identity,
  club_id uuid not null references clubs,
  kind notification_kind not null,
  is_club_wide boolean not null,
  team_ids uuid[] not null,
  member_ids uuid[] not null,
  includes_parents boolean not null,
  excluded_member_ids uuid[] not null,
  target jsonb not null,
  texts jsonb not null
);

-- One row per notification and device. Rows stay locked while they are sent, so the table has no
-- foreign keys: a cascade would make a sign-out wait for the push service.
create table pending_pushes (
  id bigint primary key generated always as identity,
  message_id uuid not null default gen_random_uuid(),
  device_id uuid not null,
  session_id uuid,
  platform device_platform not null,
  title text not null,
  body text not null,
  target jsonb not null
);
create index on pending_pushes (platform, id);
`;
