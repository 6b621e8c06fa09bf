export const anonymousReports = `
-- A reported message keeps its row, without author or text, when its author's account is deleted.
alter table messages
  alter column author_id drop not null,
  add check (author_id is not null or is_deleted);

alter table message_reports
  drop constraint message_reports_pkey,
  drop constraint message_reports_club_id_reporter_id_fkey,
  add column id uuid primary key default gen_random_uuid(),
  alter column reporter_id drop not null,
  add unique (club_id, message_id, reporter_id),
  add foreign key (club_id, reporter_id) references members (club_id, id)
    on delete set null (reporter_id);
`;
