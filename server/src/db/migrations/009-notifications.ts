export const notifications = `
create type device_platform as enum ('ios', 'android');

-- A device without a session is a guest's. Ending a session unlinks its device.
create table devices (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  session_id uuid references sessions on delete set null,
  platform device_platform not null,
  token text not null unique
);
create index on devices (club_id);
create index on devices (session_id);
`;
