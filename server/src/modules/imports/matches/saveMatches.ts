import type { ImportChangedField } from '@stickside/contract';

import type { ChangeContext, ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { writeInBatches } from '../../../db/writeInBatches';
import { applyActivityChanges } from '../../activities/changes/applyActivityChanges';
import { pairActivities } from '../../activities/records/ActivityChange';
import { listActivitiesById, lockActivities } from '../../activities/records/activityQueries';
import { moveMeetingTime } from '../../matches/matchSchedule';
import type { MatchOutcome } from './buildMatchOutcome';
import { matchColumns } from './matchQueries';

function saveActivities({ db, club }: ClubContext, matches: MatchOutcome[]): Promise<void> {
  const rows = matches.map(({ columns }) => ({
    ...columns,
    clubId: club.id,
    type: 'match' as const,
  }));
  return writeInBatches(rows, batch =>
    db
      .insertInto('activities')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(matchColumns.map(name => [name, eb.ref(`excluded.${name}`)])),
          ),
      ),
  );
}

/** Saves each side's codes, and shifts its meeting time with the start. */
function saveSides({ db, club }: ClubContext, matches: MatchOutcome[]): Promise<void> {
  const rows = matches.flatMap(({ entry, stored, columns }) =>
    [columns.teamId, columns.opponentTeamId].flatMap(teamId => {
      const storedSide = stored?.clubSides.find(side => side.teamId === teamId);
      const side = entry.clubSides.find(side => side.teamId === teamId) ?? storedSide;
      const meetAt =
        stored && storedSide?.meetAt
          ? moveMeetingTime(new Date(storedSide.meetAt), stored, columns, club.timeZone)
          : null;
      return side ? { ...side, meetAt, clubId: club.id, activityId: columns.id } : [];
    }),
  );
  return writeInBatches(rows, batch =>
    db
      .insertInto('activitySides')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['activityId', 'teamId']).doUpdateSet(eb => ({
          codes: eb.ref('excluded.codes'),
          meetAt: eb.ref('excluded.meetAt'),
        })),
      ),
  );
}

function listStoredIds(matches: MatchOutcome[]): string[] {
  return matches.flatMap(match => match.stored?.id ?? []);
}

async function saveLocationLinks(
  { db, club }: ClubContext<Transaction>,
  matches: MatchOutcome[],
): Promise<void> {
  const rows = matches.flatMap(({ columns, locationIds }) =>
    locationIds.map((locationId, position) => ({
      clubId: club.id,
      activityId: columns.id,
      locationId,
      position,
    })),
  );
  await writeInBatches(listStoredIds(matches), ids =>
    db.deleteFrom('activityLocations').where('activityId', '=', matchAnyId(ids)),
  );
  await writeInBatches(rows, batch => db.insertInto('activityLocations').values(batch));
}

/** Writes only the differences, so that a referee who stays keeps their acceptance. */
async function saveReferees(
  { db, club, caller }: ChangeContext,
  matches: MatchOutcome[],
): Promise<void> {
  const role = 'referee' as const;
  const removedKeys = matches.flatMap(({ columns, stored, refereeMemberIds }) =>
    (stored?.refereeMemberIds ?? [])
      .filter(memberId => !refereeMemberIds.includes(memberId))
      .map(memberId => ({ activityId: columns.id, memberId, role })),
  );
  const addedRows = matches.flatMap(({ columns, stored, refereeMemberIds }) =>
    refereeMemberIds
      .filter(memberId => !stored?.refereeMemberIds.includes(memberId))
      .map(memberId => ({
        clubId: club.id,
        activityId: columns.id,
        memberId,
        role,
        assignedBy: caller?.memberId,
      })),
  );
  await writeInBatches(removedKeys, keys =>
    db.deleteFrom('activityAssignments').where(eb =>
      eb(
        eb.refTuple('activityId', 'memberId', 'role'),
        'in',
        keys.map(key => eb.tuple(key.activityId, key.memberId, key.role)),
      ),
    ),
  );
  await writeInBatches(addedRows, batch => db.insertInto('activityAssignments').values(batch));
}

async function writeMatches(context: ChangeContext, matches: MatchOutcome[]): Promise<void> {
  const filterByField = (field: ImportChangedField): MatchOutcome[] =>
    matches.filter(match => match.isNew || match.changedFields.includes(field));
  await saveActivities(context, matches);
  await saveSides(context, matches);
  await saveLocationLinks(context, filterByField('location'));
  await saveReferees(context, filterByField('referees'));
}

/** Saves the new and changed `matches`, and applies the consequences of the whole batch. */
export async function saveMatches(context: ChangeContext, matches: MatchOutcome[]): Promise<void> {
  const changedMatches = matches.filter(match => match.isNew || match.changedFields.length > 0);
  const before = await lockActivities(context, listStoredIds(changedMatches));
  await writeMatches(context, changedMatches);
  const after = await listActivitiesById(
    context,
    changedMatches.map(match => match.columns.id),
  );
  await applyActivityChanges(context, pairActivities(before, after));
}
