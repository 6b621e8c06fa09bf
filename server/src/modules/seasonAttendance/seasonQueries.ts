import { expressionBuilder, sql, type Expression } from 'kysely';

import {
  compareByName,
  playerRoles,
  seasonItemTypeSchema,
  seasonStateCodes,
  type SeasonItemType,
} from '@stickside/contract';

import type { ClubContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import type { Database } from '../../db/database';
import type { DB } from '../../db/tables';
import { getSeasonStart } from '../../localDates';
import { hasSide, sideTeamIds } from '../activities/records/activityFragments';
import { isBeforeJoining } from '../memberships/playerPeriods';

const activity = expressionBuilder<DB, 'activities'>();

/**
 * Selects one state code for each of `memberIds`, in the order of their ids. It applies the absence
 * rule of the view `participations` itself, because the view rebuilds the list of every activity.
 */
function selectStateCodes(teamId: Expression<string>, memberIds: Expression<string[]>) {
  const players = sql<{
    id: string;
  }>`(select ${sql`unnest((select ${memberIds}::uuid[]))`.as('id')})`;
  return activity
    .selectFrom(players.as('player'))
    .leftJoin('attendance as answer', join =>
      join
        .onRef('answer.activityId', '=', 'activities.id')
        .onRef('answer.localDate', '=', 'activities.localDate')
        .onRef('answer.memberId', '=', 'player.id')
        .on('answer.state', '<>', sql.lit('unknown')),
    )
    .leftJoin('absenceDays as absence', join =>
      join
        .onRef('absence.memberId', '=', 'player.id')
        .onRef('absence.localDate', '=', 'activities.localDate')
        .onRef('absence.declaredAt', '<', 'activities.endsAt')
        .on(eb =>
          eb(eb.parens('answer.answeredAt', '>=', eb.ref('absence.declaredAt')), 'is not', true),
        ),
    )
    .select(eb => {
      const isExcluded = eb.and([
        eb('answer.teamId', 'is distinct from', teamId),
        isBeforeJoining(eb.ref('player.id'), teamId, eb.ref('activities.endsAt')),
      ]);
      const code = eb
        .case()
        .when(isExcluded)
        .then(sql.lit(seasonStateCodes.excluded))
        .when(eb('answer.state', '=', sql.lit('absent')).or('absence.memberId', 'is not', null))
        .then(sql.lit(seasonStateCodes.absent))
        .when('answer.state', '=', sql.lit('present'))
        .then(sql.lit(seasonStateCodes.present))
        .else(sql.lit(seasonStateCodes.unknown))
        .end();
      return eb.fn
        .agg<string>('string_agg', [code, sql.lit('')])
        .orderBy('player.id')
        .as('codes');
    });
}

/** Selects the name of the other side of an internal match. */
function selectOtherSideName(teamId: Expression<string>) {
  return activity
    .selectFrom('teams')
    .select('teams.name')
    .where('activities.opponentTeamId', 'is not', null)
    .where('teams.id', 'in', sideTeamIds)
    .where('teams.id', '<>', teamId);
}

interface SeasonFilter {
  teamId: string;
  memberIds: string[];
  itemTypes: SeasonItemType[];
  seasonStart: Date;
  now: Date;
}

const selectSeasonActivities = compileOnce((db, getPlaceholder: GetPlaceholder<SeasonFilter>) => {
  const teamId = getPlaceholder('teamId');
  return db
    .selectFrom('activities')
    .select(eb => [
      'id',
      'type',
      'localDate as date',
      eb.fn.coalesce(selectOtherSideName(teamId), 'opponent').as('opponent'),
      selectStateCodes(teamId, getPlaceholder('memberIds')).as('codes'),
    ])
    .where(hasSide(teamId))
    .where(eb => eb('type', '=', eb.fn.any(getPlaceholder('itemTypes'))))
    .where('status', '<>', 'cancelled')
    .where('endsAt', '>', getPlaceholder('seasonStart'))
    .where('endsAt', '<=', getPlaceholder('now'))
    .orderBy('startsAt')
    .orderBy('id');
});

/**
 * Reads this season's ended activities of a team, without the cancelled ones. `listCodes` returns
 * the state code of one of `memberIds` for each of them.
 */
export async function loadSeasonGrid(
  { db, club, now }: ClubContext,
  teamId: string,
  memberIds: string[],
  itemType?: SeasonItemType,
) {
  const activities = await selectSeasonActivities(db, {
    teamId,
    memberIds,
    itemTypes: itemType ? [itemType] : seasonItemTypeSchema.options,
    seasonStart: getSeasonStart(now, club.timeZone),
    now,
  });
  const sortedIds = memberIds.toSorted();
  function listCodes(memberId: string): string[] {
    const index = sortedIds.indexOf(memberId);
    return activities.map(({ codes }) => codes?.[index] ?? seasonStateCodes.excluded);
  }
  return { activities, listCodes };
}

export async function listPlayers(db: Database, teamId: string) {
  const players = await db
    .selectFrom('teamRoles')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['id', 'name'])
    .distinct()
    .where('teamId', '=', teamId)
    .where('role', 'in', playerRoles)
    .orderBy('id')
    .execute();
  return players.sort(compareByName);
}
