export const voidsAndDeletions = `
-- Null unless voided, and for an entry that release 1.0.0 voided.
alter table pot_entries
  add column voided_by_id uuid,
  add foreign key (club_id, voided_by_id) references members (club_id, id);
create index on pot_entries (voided_by_id) where voided_by_id is not null;

-- revision increases whenever messages of the team are deleted.
create table conversation_revisions (
  team_id uuid primary key references teams on delete cascade,
  revision integer not null default 1
);
`;
