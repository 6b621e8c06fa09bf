export const followers = `
-- The teams whose results and schedule changes the device receives.
alter table devices add column favourite_team_ids uuid[] not null default '{}';

alter table pending_notifications
  add column follower_device_ids uuid[] not null default '{}',
  -- The session of the device at the same index of follower_device_ids; null for a guest.
  add column follower_session_ids uuid[] not null default '{}',
  -- Devices of member_ids that are in follower_device_ids of another row of the same change.
  add column excluded_device_ids uuid[] not null default '{}';

alter table activities add column result_sent_at timestamptz;
`;
