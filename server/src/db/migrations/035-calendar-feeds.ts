export const calendarFeeds = `
-- A feed's address holds its id and a signature, so the table alone gives no access.
create table calendar_feeds (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null unique references members on delete cascade
);
`;
