export const importAnswers = `
-- A club's answers about columns and team names. question_id holds a hash of the header or name.
create table import_answers (
  club_id uuid not null references clubs,
  scope text not null,
  question_id text not null,
  value text not null,
  primary key (club_id, scope, question_id)
);
`;
