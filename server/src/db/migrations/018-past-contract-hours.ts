export const pastContractHours = `
-- The hours_per_week of the weeks before the Monday replaced_date, back to the previous row's.
create table past_contract_hours (
  contract_id uuid not null references contracts on delete cascade,
  replaced_date date not null,
  hours_per_week numeric(5, 2) not null,
  primary key (contract_id, replaced_date)
);
`;
