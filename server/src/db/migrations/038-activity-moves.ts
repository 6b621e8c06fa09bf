export const activityMoves = `
alter table activities
  add column moved_at timestamptz,
  add column previous_date date,
  -- Null when the time on previous_date was not known.
  add column previous_starts_at timestamptz,
  add check ((moved_at is null) = (previous_date is null));
`;
