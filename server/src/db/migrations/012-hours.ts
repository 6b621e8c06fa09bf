export const hours = `
create table contracts (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  title text not null,
  hours_per_week numeric(5, 2) not null,
  file_id uuid,
  foreign key (club_id, member_id) references members (club_id, id),
  foreign key (club_id, file_id) references files (club_id, id)
);
`;
