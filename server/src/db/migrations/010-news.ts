export const news = `
create table news_items (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  author_id uuid references members on delete set null,
  title text not null,
  body text not null,
  image_file_id uuid,
  published_at timestamptz not null,
  push_sent boolean not null default false,
  unique (club_id, id),
  foreign key (club_id, image_file_id) references files (club_id, id)
);
create index on news_items (club_id, published_at, id);

create table news_attachments (
  club_id uuid not null,
  news_item_id uuid not null,
  file_id uuid not null,
  sort_index integer not null,
  primary key (news_item_id, file_id),
  foreign key (club_id, news_item_id) references news_items (club_id, id) on delete cascade,
  foreign key (club_id, file_id) references files (club_id, id)
);

create table sponsors (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name text not null,
  image_file_id uuid not null,
  link_url text not null,
  foreign key (club_id, image_file_id) references files (club_id, id)
);
create index on sponsors (club_id);

-- The last good copy of the national news feed, shared by all clubs.
create table feed_snapshots (
  feed_url text primary key,
  items jsonb not null default '[]',
  -- Null until a read succeeds.
  fetched_at timestamptz,
  next_refresh_at timestamptz not null
);
`;
