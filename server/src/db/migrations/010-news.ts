export const news = `
create table news_items (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  title text not null,
  body text not null,
  published_at timestamptz not null
);
`;
