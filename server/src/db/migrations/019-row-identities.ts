export const rowIdentities = `
alter table standing_rows add column id uuid not null unique default gen_random_uuid();

-- The creator, whose repeated create corrects the row. Null once an admin has edited it.
alter table locations add column correctable_by uuid references members on delete set null;
`;
