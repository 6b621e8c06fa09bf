import type { DeletionImpact, DependentKind } from '@stickside/contract';

import { definePreparedQuery, type PreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';

/** The SQL after `from` that selects the rows of each kind. `$1` is the row's id, `$2` its club. */
type RowSources = Partial<Record<DependentKind, string>>;

function buildCountsSql(rowSources: RowSources): string {
  const entries = Object.entries(rowSources).map(
    ([kind, source]) =>
      `json_build_object('kind', '${kind}', 'count', (select count(*) from ${source}))`,
  );
  return `json_build_array(${entries.join(', ')})`;
}

function defineImpactQuery(
  tableName: string,
  { dependents, blockers }: { dependents: RowSources; blockers: RowSources },
): PreparedQuery<[id: string, clubId: string], Omit<DeletionImpact, 'canDelete'>> {
  return definePreparedQuery(
    `selectDeletionImpact:${tableName}`,
    `select ${buildCountsSql(dependents)} as dependents, ${buildCountsSql(blockers)} as blockers
    from ${tableName} where id = $1 and club_id = $2`,
  );
}

const impactQueries = {
  team: defineImpactQuery('teams', {
    dependents: {
      roles: '(table team_roles union all table archived_team_roles) roles where team_id = $1',
      matches: "activities where team_id = $1 and type = 'match' and opponent_team_id is null",
      trainings: "activities where team_id = $1 and type = 'training'",
      events: "activities where team_id = $1 and type = 'event'",
      messages: 'messages where team_id = $1 and not is_deleted',
    },
    blockers: { potEntries: 'pot_entries where team_id = $1' },
  }),
  member: defineImpactQuery('members', {
    dependents: {
      roles: 'team_roles where member_id = $1',
      parentLinks: 'parent_links where parent_id = $1 or child_id = $1',
      answers: 'attendance where member_id = $1',
      duties: `(select from tasks where assignee_id = $1
        union all select from activity_assignments where member_id = $1) duties`,
      messages: 'messages where author_id = $1 and not is_deleted',
      contracts: 'contracts where member_id = $1',
    },
    blockers: {
      potEntries: 'pot_entries where club_id = $2 and $1 in (member_id, logged_by_id)',
      hourEntries:
        'hour_entries where contract_id in (select id from contracts where member_id = $1)',
    },
  }),
  location: defineImpactQuery('locations', {
    dependents: {
      subLocations: 'locations where club_id = $2 and parent_id = $1',
      activityLinks: `(select distinct activity_id
        from activity_locations join locations on id = location_id
        where locations.club_id = $2 and $1 in (id, parent_id)) links`,
    },
    blockers: {},
  }),
};

/** Counts the rows that depend on a row of the caller's club, or throws 404. */
export async function getDeletionImpact(
  { db, caller }: MemberContext,
  rowType: keyof typeof impactQueries,
  id: string,
): Promise<DeletionImpact> {
  const [row] = await impactQueries[rowType](db, id, caller.club.id);
  const counts = requireFound(row, `${rowType} ${id}`);
  const dependents = counts.dependents.filter(({ count }) => count > 0);
  const blockers = counts.blockers.filter(({ count }) => count > 0);
  return { canDelete: blockers.length === 0, dependents, blockers };
}
