import { sql } from 'kysely';

import type { ClubListOptions, RouteOutput } from '@stickside/contract';

import { addPhotoUrl } from '../../../access/fileUrls';
import type { MemberContext } from '../../../context';
import {
  containsSearchText,
  memberPageSize,
  parseMemberCursor,
  sliceMemberPage,
} from '../../directory/searchMembers';
import { canSetAttendance } from '../attendance/permissions';
import type { ActivityRecord } from '../records/activityQueries';

/** Returns one page of the members at a club event, ordered by name. It has no absence reasons. */
export async function listClubParticipants(
  context: MemberContext,
  event: ActivityRecord,
  { state, search = '', cursor }: ClubListOptions,
): Promise<RouteOutput<'getAttendance'>> {
  const { searchName, id } = parseMemberCursor(cursor);
  const members = await context.db
    .selectFrom('clubParticipations')
    .select(['memberId as id', 'name', 'searchName', 'photoFileId'])
    .select(['memberId', 'teamId', 'participantGroup as group', 'state'])
    .where(eb => eb.and({ activityId: event.id, state }))
    .where(eb => containsSearchText(eb.ref('searchName'), search))
    .where(eb => eb(eb.refTuple('searchName', 'memberId'), '>', eb.tuple(searchName, id)))
    .orderBy('searchName')
    .orderBy('memberId')
    .limit(sql.lit(memberPageSize + 1))
    .execute();
  const { rows, nextCursor } = sliceMemberPage(members);
  const items = rows.map(row => ({
    ...addPhotoUrl(context, row),
    roles: [],
    childNames: [],
    isSubstitute: false,
    canAnswer: canSetAttendance(context, event, row),
  }));
  return { items, nextCursor };
}
