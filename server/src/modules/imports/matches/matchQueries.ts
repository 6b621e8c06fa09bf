import { sql, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ClubContext } from '../../../context';
import type { QueryRow, Transaction } from '../../../db/database';
import { collectArray, countRows } from '../../../db/expressions';
import type { Activities } from '../../../db/tables';
import type { TeamDirectory } from '../loadTeamDirectory';
import type { ImportedMatch } from './importedMatchQueries';
import type { ImportedValues } from './MatchEntry';
import type { MatchSide } from './readMatchSides';

/** The columns of `activities` that an import sets. */
export const matchColumns = [
  'matchNumber',
  'teamId',
  'opponentTeamId',
  'homeTeamName',
  'opponent',
  'isHome',
  'isPractice',
  'startsAt',
  'endsAt',
  'isTimeKnown',
  'status',
  'cancelReason',
  'scoreHome',
  'scoreAway',
  'refereeNames',
  'refereeCodes',
] as const;

export type MatchColumns = Pick<Selectable<Activities>, 'id' | (typeof matchColumns)[number]>;

function selectStoredMatches({ db, club }: ClubContext) {
  return db
    .selectFrom('activities')
    .select(['id', 'localDate as date', ...matchColumns])
    .select(eb => [
      eb
        .case()
        .when('isTimeKnown', 'is', true)
        .then(sql<string>`to_char(${eb.ref('startsAt')} at time zone ${club.timeZone}, 'HH24:MI')`)
        .end()
        .as('time'),
      collectArray(
        eb
          .selectFrom('activityLocations')
          .select('locationId')
          .whereRef('activityId', '=', 'activities.id')
          .orderBy('position'),
      ).as('locationIds'),
      collectArray(
        eb
          .selectFrom('activityAssignments')
          .select('memberId')
          .whereRef('activityId', '=', 'activities.id')
          .where('role', '=', 'referee'),
      ).as('refereeMemberIds'),
      collectArray(
        eb
          .selectFrom('dutyDeclines')
          .select('memberId')
          .whereRef('activityId', '=', 'activities.id')
          .whereRef('dutyDeclines.localDate', '=', 'activities.localDate')
          .where('taskId', 'is', null),
      ).as('declinedRefereeIds'),
      jsonArrayFrom(
        eb
          .selectFrom('activitySides')
          .select(['activitySides.teamId', 'codes', 'meetAt'])
          .whereRef('activityId', '=', 'activities.id'),
      ).as('clubSides'),
      countRows(
        eb
          .selectFrom('attendance')
          .whereRef('activityId', '=', 'activities.id')
          .whereRef('attendance.localDate', '=', 'activities.localDate')
          .where('activities.status', '<>', 'played'),
      ).as('answerCount'),
    ])
    .where(eb => eb.and({ clubId: club.id, type: 'match' }));
}

export interface StoredMatch extends QueryRow<typeof selectStoredMatches> {
  home: MatchSide;
  away: MatchSide;
  /** Undefined for a match that no import has recorded. */
  imported?: ImportedValues;
}

export async function lockClubMatches(context: ClubContext<Transaction>): Promise<void> {
  await selectStoredMatches(context)
    .clearSelect()
    .select('id')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function listStoredMatches(
  context: ClubContext,
  directory: TeamDirectory,
  importedMatches: ImportedMatch[],
): Promise<StoredMatch[]> {
  const matches = await selectStoredMatches(context).orderBy('id').execute();
  const importedById = new Map(importedMatches.map(({ matchId, values }) => [matchId, values]));
  const teamNamesById = new Map(directory.allTeamOptions.map(({ id, label }) => [id, label]));
  const createSide = (teamId: string | null, name: string): MatchSide => ({
    name: name || (teamNamesById.get(teamId ?? '') ?? ''),
    teamId,
    key: teamId ?? directory.createKey(name),
  });
  return matches.map(match => {
    const side = createSide(match.teamId, match.homeTeamName ?? '');
    const opponent = createSide(match.opponentTeamId, match.opponent ?? '');
    const [home, away] = match.isHome ? [side, opponent] : [opponent, side];
    return { ...match, home, away, imported: importedById.get(match.id) };
  });
}
