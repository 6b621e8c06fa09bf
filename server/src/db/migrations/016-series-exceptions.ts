export const seriesExceptions = `
alter table activities
  -- The training's week in its series. A move of the training leaves it unchanged.
  add column series_index integer,
  -- Which of 'time', 'locations' and 'trainers' were changed for this training alone.
  add column series_overrides text[] not null default '{}';

-- A stored training is regular when it has its series' commonest weekday, start and end time.
-- Among equally common schedules, that of the earliest training is the regular one.
with trainings as (
  select
    activities.id, series_id, local_date,
    to_char(starts_at at time zone time_zone, 'ID HH24:MI')
      || to_char(ends_at at time zone time_zone, '-HH24:MI') as schedule
  from activities join clubs on clubs.id = activities.club_id
  where series_id is not null
), regular as (
  select distinct on (series_id)
    series_id, schedule, min(local_date) as first_date, array_agg(local_date) as dates
  from trainings
  group by series_id, schedule
  order by series_id, count(*) desc, min(local_date)
)
update activities set
  series_overrides = case
    when trainings.schedule = regular.schedule then '{}'::text[] else '{time,locations,trainers}'
  end,
  -- A moved training takes an adjacent week without a regular training, preferably its own.
  series_index = coalesce(
    (
      select candidate
      from generate_series(floor(week_offset)::integer, ceil(week_offset)::integer) candidate
      where first_date + 7 * candidate <> all (dates)
      order by
        to_char(first_date + 7 * candidate, 'IYYY IW') <> to_char(trainings.local_date, 'IYYY IW')
      limit 1
    ),
    floor(week_offset)
  )
from trainings
join regular using (series_id)
cross join lateral (select (trainings.local_date - first_date) / 7.0 as week_offset) offsets
where trainings.id = activities.id;

alter table activities add check ((series_id is null) = (series_index is null));
`;
