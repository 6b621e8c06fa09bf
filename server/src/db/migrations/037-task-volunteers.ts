export const taskVolunteers = `
alter table tasks add column is_open_to_volunteers boolean not null default false
  check (state = 'open' or not is_open_to_volunteers);
create index on tasks (team_id) where state = 'open';
`;
