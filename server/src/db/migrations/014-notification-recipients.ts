export const notificationRecipients = `
-- member_ids holds every recipient of a notification that is not club-wide.
update pending_notifications set member_ids = array(
  select member_id from team_audience where team_id = any(team_ids)
  union
  select unnest(member_ids)
  union
  select parent_id from parent_links where includes_parents and child_id = any(member_ids)
);
alter table pending_notifications drop column team_ids, drop column includes_parents;
`;
