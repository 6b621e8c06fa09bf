export const messageRulesAndFeedBackoff = `
-- Null until the member accepts, also for a member who already has messages.
alter table members add column message_rules_accepted_at timestamptz;

-- The reads that have started since the last successful one.
alter table feed_snapshots add column attempt_count integer not null default 0;
`;
