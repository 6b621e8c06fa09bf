export const answerDeadlines = `
alter table activities add column answer_deadline date;
create index on activities (club_id, answer_deadline) where answer_deadline is not null;
`;
