export const privateLocations = `
alter table locations
  -- The team whose events alone use the location. The sub-locations of its location have it too.
  add column team_id uuid,
  -- Public without a public activity. A published sub-location is public whenever its parent is.
  add column is_published boolean not null default true,
  add column created_by uuid references members on delete set null,
  add check (team_id is null or not is_published),
  add foreign key (club_id, team_id) references teams (club_id, id) on delete cascade;
create index on locations (parent_id) where parent_id is not null;

-- Nothing records who added a top-level location. The app added sub-locations only under Admin.
update locations set is_published = false where parent_id is null;

-- A location that only events use goes to their team, with its sub-locations.
-- Each further team gets a copy.
create temporary table location_owners on commit drop as
with root_owners as (
  select coalesce(parent_id, locations.id) as root_id, array_agg(distinct activities.team_id) as team_ids
  from locations
  join activity_locations on location_id = locations.id
  join activities on activities.id = activity_id
  group by 1
  having bool_and(type = 'event' and activities.team_id is not null)
)
select
  id as original_id, owner_id,
  case when owner_id = team_ids[1] then id else gen_random_uuid() end as owned_id
from locations
join root_owners on root_id = coalesce(parent_id, id)
cross join unnest(team_ids) owner_id;

insert into locations (id, club_id, parent_id, name, address, lat, lng, team_id, is_published)
select owner.owned_id, club_id, parent.owned_id, name, address, lat, lng, owner.owner_id, false
from locations
join location_owners owner on owner.original_id = id
left join location_owners parent on (parent.original_id, parent.owner_id) = (parent_id, owner.owner_id)
on conflict (id) do update set team_id = excluded.team_id, is_published = false;

update activity_locations set location_id = owned_id
from activities, location_owners
where activities.id = activity_id and (original_id, owner_id) = (location_id, activities.team_id);
`;
