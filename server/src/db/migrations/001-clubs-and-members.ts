// Tables reference (club_id, id), so that no row can point at another club's row.
export const clubsAndMembers = `
create type language as enum ('nl', 'en');
create type member_status as enum ('active', 'deactivated', 'deleted');
create type file_purpose as enum
  ('newsImage', 'newsAttachment', 'logo', 'sponsor', 'contract', 'memberPhoto');

create table clubs (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  short_name text,
  address text,
  time_zone text not null default 'Europe/Amsterdam',
  logo_file_id uuid,
  privacy_policy_url text,
  has_chat_module boolean not null default false,
  has_hours_module boolean not null default false,
  has_food_module boolean not null default false,
  food_ordering_url text,
  food_video_id text
);

create table files (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  name text not null,
  purpose file_purpose not null,
  uploader_id uuid,
  media_type text not null,
  is_public boolean not null,
  content bytea not null,
  list_size_content bytea,
  created_at timestamptz not null,
  unique (club_id, id)
);

-- Uncompressed, so that a download reads one chunk without decompressing those before it.
alter table files
  alter column content set storage external,
  alter column list_size_content set storage external;
alter table clubs add foreign key (id, logo_file_id) references files (club_id, id);

-- Removes case, accents, whitespace, hyphens and apostrophes. NFD does not decompose the letters
-- that translate() replaces.
create function normalize_search_text(value text) returns text language sql immutable
return lower(translate(
  regexp_replace(normalize(value, nfd), '[\\u0300-\\u036f\\s''’–-]', '', 'g'),
  'ıøØłŁđĐ', 'ioolldd'));

create table members (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  member_number text,
  name text not null,
  search_name text collate "C" not null generated always as (normalize_search_text(name)) stored,
  email text check (email = lower(email)),
  phone text,
  contact_hidden boolean not null default false,
  -- Set when the member or a parent edits the contact details; an import then keeps them.
  is_contact_self_edited boolean not null default false,
  photo_file_id uuid,
  is_admin boolean not null default false,
  language language not null default 'nl',
  status member_status not null default 'active',
  unique (club_id, id),
  unique (club_id, member_number),
  foreign key (club_id, photo_file_id) references files (club_id, id)
);
create index on members (email);
create index on members (club_id, search_name, id) include (status);
alter table files add foreign key (uploader_id) references members on delete set null;

create table parent_links (
  club_id uuid not null,
  parent_id uuid not null,
  child_id uuid not null check (child_id <> parent_id),
  primary key (parent_id, child_id),
  foreign key (club_id, parent_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, child_id) references members (club_id, id) on delete cascade
);
create index on parent_links (child_id, parent_id);
`;
