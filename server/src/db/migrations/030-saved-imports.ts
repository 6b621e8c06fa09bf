export const savedImports = `
-- The importId of each saved import, which identifies the retry of a request whose response was lost.
create table saved_imports (
  club_id uuid not null references clubs,
  id uuid not null,
  primary key (club_id, id)
);
`;
