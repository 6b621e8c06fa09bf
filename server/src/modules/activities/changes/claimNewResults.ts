import { recentResultDayCount } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import { getRelativeDate } from '../../../localDates';
import type { ActivityChange } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';

/** An import on Monday still sends Saturday's results. */
const importedResultDayCount = 2;

/**
 * Returns the recent matches that `changes` have given their first score, and sets their
 * `resultSentAt`. A score that is removed and entered again is a correction, unless `resultSentAt`
 * precedes the start: then the earlier score was not this match's result.
 */
export async function claimNewResults(
  { db, club, now, isImport }: ChangeContext,
  changes: ActivityChange[],
): Promise<ActivityRecord[]> {
  const maxDayCount = isImport ? importedResultDayCount : recentResultDayCount;
  const firstDate = getRelativeDate({ club, now }, -maxDayCount);
  const matches = changes
    .flatMap(({ before, after }) =>
      after?.status === 'played' && before?.status !== 'played' ? after : [],
    )
    .filter(match => match.localDate >= firstDate);
  if (matches.length === 0) return [];
  const claimedRows = await db
    .updateTable('activities')
    .set({ resultSentAt: now })
    .where('id', '=', matchAnyId(matches.map(({ id }) => id)))
    .where(eb =>
      eb.or([
        eb('resultSentAt', 'is', null),
        eb('resultSentAt', '<', eb.ref('startsAt')).and('startsAt', '<=', now),
      ]),
    )
    .returning('id')
    .execute();
  const claimedIds = new Set(claimedRows.map(({ id }) => id));
  return matches.filter(({ id }) => claimedIds.has(id));
}
