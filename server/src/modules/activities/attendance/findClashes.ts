import { expressionBuilder, sql } from 'kysely';

import { dayMs, trainerRoles, type Clash } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import type { Database } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import type { ActivitySummaryRecord } from '../records/activityQueries';

/** Selects how each of `memberIds` is occupied by the current row of `activities`. */
function selectOccupations(memberIds: string[]) {
  const eb = expressionBuilder<DB, 'activities'>();
  const participants = eb
    .selectFrom('participations')
    .select('participations.memberId')
    .select(
      eb
        .case()
        .when('activities.type', '=', 'match')
        .then<Clash['type']>('plays')
        .else<Clash['type']>('trains')
        .end()
        .as('type'),
    )
    .whereRef('participations.activityId', '=', 'activities.id')
    .where('participations.memberId', '=', matchAnyId(memberIds))
    .where('isFormer', '=', false)
    .where('state', '<>', 'absent')
    .where(eb => {
      const trainerRolesInTeam = eb
        .selectFrom('teamRoles')
        .select('role')
        .whereRef('teamRoles.teamId', '=', 'participations.teamId')
        .whereRef('teamRoles.memberId', '=', 'participations.memberId')
        .where('role', 'in', trainerRoles);
      const ownAssignments = eb
        .selectFrom('activityAssignments as assignment')
        .select('role')
        .whereRef('assignment.activityId', '=', 'activities.id')
        .whereRef('assignment.memberId', '=', 'participations.memberId');
      const isTrainer = eb.exists(trainerRolesInTeam).or(eb.exists(ownAssignments));
      return eb('participantGroup', '=', 'player').or(
        eb('activities.type', '=', 'training').and(isTrainer),
      );
    });
  const referees = eb
    .selectFrom('activityAssignments')
    .select(['memberId', sql.lit<Clash['type']>('referees').as('type')])
    .whereRef('activityId', '=', 'activities.id')
    .where('role', '=', 'referee')
    .where('memberId', '=', matchAnyId(memberIds));
  return participants.unionAll(referees);
}

/** Selects those of `memberIds` who are away on the date of `matchId`, and have not answered it since. */
function selectAwayMembers(db: Database, matchId: string, memberIds: string[]) {
  return db
    .selectFrom('activities')
    .innerJoin('absenceDays as day', 'day.localDate', 'activities.localDate')
    .select('day.memberId')
    .where('activities.id', '=', matchId)
    .where('day.memberId', '=', matchAnyId(memberIds))
    .except(
      db
        .selectFrom('participations')
        .select('memberId')
        .where(eb => eb.and({ activityId: matchId, state: 'present' })),
    );
}

/**
 * Returns the clash with `match` of each of `memberIds`: being away, or else the earliest activity.
 * Taking part in `match` itself as `compatibleType` is no clash, nor is an activity that has no time
 * or that the member is absent from.
 */
export async function findClashes(
  { db, club }: ClubContext,
  match: ActivitySummaryRecord,
  { memberIds, compatibleType }: { memberIds: string[]; compatibleType: Clash['type'] },
): Promise<Map<string, Clash>> {
  const clashes = new Map<string, Clash>();
  for (const { memberId } of await selectAwayMembers(db, match.id, memberIds).execute()) {
    clashes.set(memberId, { type: 'away', startsAt: match.startsAt.toISOString() });
  }
  if (!match.isTimeKnown) return clashes;
  const rows = await db
    .selectFrom('activities')
    .crossJoinLateral(selectOccupations(memberIds).as('occupation'))
    .select(['activities.id as activityId', 'startsAt', 'occupation.memberId', 'occupation.type'])
    .where('clubId', '=', club.id)
    .where('activities.type', 'in', ['match', 'training'])
    // The lower bound keeps the index scan to the activities of about one day.
    .where('startsAt', '>', new Date(match.startsAt.getTime() - dayMs))
    .where('startsAt', '<', match.endsAt)
    .where('endsAt', '>', match.startsAt)
    .where('isTimeKnown', '=', true)
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt')
    .orderBy('activities.id')
    .execute();
  for (const { activityId, memberId, type, startsAt } of rows) {
    if (clashes.has(memberId) || (activityId === match.id && type === compatibleType)) continue;
    clashes.set(memberId, { type, startsAt: startsAt.toISOString() });
  }
  return clashes;
}
