import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { DeletionImpact, DependentKind, HeldDutyType } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { countRows } from '../../db/expressions';
import { requireFound } from '../../errors';

type CountExpressions<Kind extends string = DependentKind> = Partial<
  Record<Kind, Expression<number>>
>;

interface ImpactExpressions {
  dependents: CountExpressions;
  duties?: CountExpressions<HeldDutyType>;
  blockers: CountExpressions;
}

function buildTeamImpact({ db }: ClubContext, teamId: string): ImpactExpressions {
  const activities = db.selectFrom('activities').where('teamId', '=', teamId);
  const roles = db
    .selectFrom('teamRoles')
    .select('teamId')
    .unionAll(db.selectFrom('archivedTeamRoles').select('teamId'));
  return {
    dependents: {
      roles: countRows(db.selectFrom(roles.as('roles')).where('teamId', '=', teamId)),
      matches: countRows(
        activities.where('type', '=', 'match').where('opponentTeamId', 'is', null),
      ),
      trainings: countRows(activities.where('type', '=', 'training')),
      events: countRows(activities.where('type', '=', 'event')),
      messages: countRows(
        db.selectFrom('messages').where(eb => eb.and({ teamId, isDeleted: false })),
      ),
    },
    blockers: { potEntries: countRows(db.selectFrom('potEntries').where('teamId', '=', teamId)) },
  };
}

function buildMemberImpact({ db, club }: ClubContext, memberId: string): ImpactExpressions {
  const parentLinks = db
    .selectFrom('parentLinks')
    .where(eb => eb.or({ parentId: memberId, childId: memberId }));
  const duties = db
    .selectFrom('tasks')
    .select('assigneeId as memberId')
    .unionAll(db.selectFrom('activityAssignments').select('memberId'));
  const messages = db
    .selectFrom('messages')
    .where(eb => eb.and({ authorId: memberId, isDeleted: false }));
  const assignments = db.selectFrom('activityAssignments').where('memberId', '=', memberId);
  const contracts = db.selectFrom('contracts').where('memberId', '=', memberId);
  const potEntries = db
    .selectFrom('potEntries')
    .where('clubId', '=', club.id)
    .where(eb => eb.or({ memberId, loggedById: memberId, voidedById: memberId }));
  const hourEntries = db
    .selectFrom('hourEntries')
    .where('contractId', 'in', contracts.select('id'));
  return {
    dependents: {
      roles: countRows(db.selectFrom('teamRoles').where('memberId', '=', memberId)),
      parentLinks: countRows(parentLinks),
      answers: countRows(db.selectFrom('attendance').where('memberId', '=', memberId)),
      duties: countRows(db.selectFrom(duties.as('duties')).where('memberId', '=', memberId)),
      messages: countRows(messages),
      contracts: countRows(contracts),
    },
    duties: {
      task: countRows(db.selectFrom('tasks').where('assigneeId', '=', memberId)),
      referee: countRows(assignments.where('role', '=', 'referee')),
      trainer: countRows(assignments.where('role', '=', 'trainer')),
      substitute: countRows(assignments.where('role', '=', 'substitute')),
    },
    blockers: { potEntries: countRows(potEntries), hourEntries: countRows(hourEntries) },
  };
}

function buildLocationImpact({ db, club }: ClubContext, locationId: string): ImpactExpressions {
  const locations = db.selectFrom('locations').where('locations.clubId', '=', club.id);
  const linkedActivities = locations
    .innerJoin('activityLocations', 'activityLocations.locationId', 'locations.id')
    .select('activityId')
    .distinct()
    .where(eb => eb.or({ id: locationId, parentId: locationId }));
  return {
    dependents: {
      subLocations: countRows(locations.where('parentId', '=', locationId)),
      activityLinks: countRows(db.selectFrom(linkedActivities.as('linkedActivities'))),
    },
    blockers: {},
  };
}

const impactSources = {
  team: { tableName: 'teams', buildImpact: buildTeamImpact },
  member: { tableName: 'members', buildImpact: buildMemberImpact },
  location: { tableName: 'locations', buildImpact: buildLocationImpact },
} as const;

function buildCountList<Kind extends string>(countsByKind: CountExpressions<Kind> = {}) {
  const entries = Object.entries<Expression<number> | undefined>(countsByKind).flatMap(
    ([kind, count]) => (count ? jsonBuildObject({ kind: sql.lit(kind), count }) : []),
  );
  return sql<{ kind: Kind; count: number }[]>`json_build_array(${sql.join(entries)})`;
}

/** Counts the rows that depend on a row of the club, or throws `notFound`. */
export async function getDeletionImpact(
  context: ClubContext,
  rowType: keyof typeof impactSources,
  id: string,
): Promise<DeletionImpact> {
  const { tableName, buildImpact } = impactSources[rowType];
  const impact = buildImpact(context, id);
  const row = await context.db
    .selectFrom(tableName)
    .select([
      buildCountList(impact.dependents).as('dependents'),
      buildCountList(impact.duties).as('duties'),
      buildCountList(impact.blockers).as('blockers'),
    ])
    .where('id', '=', id)
    .where('clubId', '=', context.club.id)
    .executeTakeFirst();
  const counts = requireFound(row, `${rowType} ${id}`);
  const dependents = counts.dependents.filter(({ count }) => count > 0);
  const blockers = counts.blockers.filter(({ count }) => count > 0);
  const duties = impact.duties && counts.duties.filter(({ count }) => count > 0);
  return { canDelete: blockers.length === 0, dependents, duties, blockers };
}
