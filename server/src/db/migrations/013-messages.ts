export const messages = `
-- A deleted message keeps its row without its text, so that a late retry cannot post it again.
create table messages (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  team_id uuid not null,
  author_id uuid not null,
  body text not null,
  created_at timestamptz not null,
  is_deleted boolean not null default false check (not is_deleted or body = ''),
  unique (club_id, id),
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade,
  foreign key (club_id, author_id) references members (club_id, id) on delete cascade
);
create index on messages (team_id, created_at, id);
create index on messages (author_id);

create table conversation_reads (
  club_id uuid not null,
  member_id uuid not null,
  team_id uuid not null,
  -- The created_at of the newest message that the member has read.
  read_until timestamptz not null,
  primary key (member_id, team_id),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, team_id) references teams (club_id, id) on delete cascade
);

create table message_reports (
  club_id uuid not null,
  message_id uuid not null,
  reporter_id uuid not null,
  -- A copy, so that an author cannot hide a reported text from the admins by deleting it.
  message_body text not null,
  reason text,
  created_at timestamptz not null,
  primary key (club_id, message_id, reporter_id),
  foreign key (club_id, message_id) references messages (club_id, id) on delete cascade,
  foreign key (club_id, reporter_id) references members (club_id, id) on delete cascade
);

create table member_blocks (
  club_id uuid not null,
  blocker_id uuid not null,
  blocked_id uuid not null check (blocked_id <> blocker_id),
  primary key (blocker_id, blocked_id),
  foreign key (club_id, blocker_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, blocked_id) references members (club_id, id) on delete cascade
);
create index on member_blocks (blocked_id);
`;
