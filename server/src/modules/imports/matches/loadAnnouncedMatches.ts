import type { ImportChangedField } from '@stickside/contract';

import type { MemberContext } from '../../../http/legacyContext';
import { listActivitiesById, type ActivityRecord } from '../../activities/records/activityQueries';
import type { MatchOutcome } from './buildMatchOutcome';

const announcedFields: ImportChangedField[] = ['teams', 'time', 'location', 'referees'];

/** Loads the matches whose change can cause a notification. */
export function loadAnnouncedMatches(
  context: MemberContext,
  matches: MatchOutcome[],
): Promise<ActivityRecord[]> {
  const ids = matches
    .filter(({ isNew, refereeMemberIds, changedFields }) =>
      isNew
        ? refereeMemberIds.length > 0
        : changedFields.some(field => announcedFields.includes(field)),
    )
    .map(match => match.columns.id);
  return listActivitiesById(context, ids);
}
