import type { ImportChangedField } from '@stickside/contract';

import type { MemberContext } from '../../../http/legacyContext';
import { defineActivityQuery } from '../../activities/activityQueries';
import type { ActivityRecord } from '../../activities/activityRecord';
import type { MatchOutcome } from './buildMatchOutcome';

const announcedFields: ImportChangedField[] = ['teams', 'time', 'location', 'referees'];

// The ids are the club's own. A condition on club_id would make the plan quadratic, because the
// planner's statistics do not have the rows that the import has just inserted.
const selectImportedMatches = defineActivityQuery<[ids: string[]]>(
  'selectImportedMatches',
  'where id = any($1) order by starts_at',
);

/** Loads the matches whose change can cause a notification. */
export function loadAnnouncedMatches(
  { db }: MemberContext,
  matches: MatchOutcome[],
): Promise<ActivityRecord[]> {
  const ids = matches
    .filter(({ isNew, refereeMemberIds, changedFields }) =>
      isNew
        ? refereeMemberIds.length > 0
        : changedFields.some(field => announcedFields.includes(field)),
    )
    .map(match => match.columns.id);
  return selectImportedMatches(db, ids);
}
