export const invitations = `
alter table members add column has_signed_in boolean not null default false;

-- A sign-out deletes its session, so each row that only the member can have written counts too.
-- An answer does not, because a parent or staff can have given it.
update members set has_signed_in = true
where language <> 'nl' or id in (
  select member_id from sessions
  union select member_id from notification_settings
  union select member_id from conversation_reads
  union select author_id from messages
  union select reporter_id from message_reports
  union select blocker_id from member_blocks
  union select author_id from news_items
  union select uploader_id from files
  union select created_by from activities
  union select created_by from tasks
  union select coalesce(logged_by_id, member_id) from pot_entries
  union select member_id from contracts where id in (select contract_id from hour_entries)
);

-- The latest invitation to a member's own address.
create table invitations (
  member_id uuid primary key,
  club_id uuid not null,
  email text not null,
  inviter_language language not null,
  invited_at timestamptz not null,
  -- The index within its request. Mail is sent in this order, so a small request overtakes a large one.
  batch_index integer not null,
  -- Null once the mail is sent.
  next_attempt_at timestamptz,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on invitations (club_id, email);
create index on invitations (batch_index, invited_at) where next_attempt_at is not null;

-- Each active member with those who can use the app for them: themselves and each parent.
create view member_contacts as
  select members.club_id, members.id as member_id, members.id as contact_id,
    members.email, members.has_signed_in, invitations.invited_at
  from members
  left join invitations on (invitations.member_id, invitations.email) = (members.id, members.email)
  where members.status = 'active'
  union all
  select parents.club_id, parent_links.child_id, parents.id,
    parents.email, parents.has_signed_in, invitations.invited_at
  from parent_links
  join members parents on parents.id = parent_links.parent_id
  left join invitations on (invitations.member_id, invitations.email) = (parents.id, parents.email)
  where parents.status = 'active';

alter type audit_action add value 'memberInvited';
alter type audit_action add value 'membersInvited';
`;
