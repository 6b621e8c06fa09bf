export const formerTrainers = `
-- Set when the member's last trainer role in the team ends. Such an assignment gives no rights.
alter table activity_assignments add column is_former boolean not null default false;

-- Release 1.0.0 stored no ended roles, so this also covers a trainer who never had a role.
update activity_assignments as assignment
set is_former = true
from activities
where activities.id = assignment.activity_id
  and activities.ends_at <= now()
  and assignment.role = 'trainer'
  and not exists (
    select from team_roles
    where team_roles.team_id = assignment.team_id
      and team_roles.member_id = assignment.member_id
      and team_roles.role in ('trainer', 'coach')
  );
`;
