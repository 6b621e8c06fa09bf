import { compareNames, playerRoles, type Participant } from '@stickside/contract';

import { getMemberPhotoUrl } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import type { ClubContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { listParticipations } from './participations';
import { canAnswerFor, canSetAttendance } from './permissions';
import type { Rosters } from './rosters';

interface PersonRow {
  id: string;
  name: string;
  photoFileId: string | null;
  childNames: string[];
}

const selectPeople = definePreparedQuery<
  [memberIds: string[], teamId: string, childRoles: readonly string[]],
  PersonRow
>(
  'selectPeople',
  `select id, name, photo_file_id as "photoFileId",
    array(
      select distinct children.name
      from parent_links
      join members children on children.id = child_id
      join team_roles on member_id = child_id and team_id = $2 and role = any($3)
      where parent_id = members.id
      order by children.name
    ) as "childNames"
  from members where id = any($1)`,
);

/** Returns the attendance list of `teamId` for the caller, ordered by name. */
export async function listParticipants(
  context: ClubContext,
  activity: ActivityRecord,
  teamId: string,
  rosters: Rosters,
): Promise<Participant[]> {
  const { db, caller, now } = context;
  const participations = listParticipations(activity, teamId, rosters, now);
  const memberIds = participations.map(({ memberId }) => memberId);
  const people = await selectPeople(db, memberIds, teamId, playerRoles);
  return participations
    .flatMap(participation => {
      const person = people.find(({ id }) => id === participation.memberId);
      if (!person) return [];
      return {
        ...participation,
        name: person.name,
        photoUrl: getMemberPhotoUrl(context, person.photoFileId),
        childNames: person.childNames,
        roles: rosters.get(teamId)?.find(({ memberId }) => memberId === person.id)?.roles ?? [],
        isSubstitute: activity.assignments.some(
          entry =>
            entry.memberId === person.id && entry.teamId === teamId && entry.role === 'substitute',
        ),
        reason: canAnswerFor(caller, participation) ? participation.reason : undefined,
        canAnswer: canSetAttendance(caller, activity, participation, now),
      };
    })
    .sort((first, second) => compareNames(first.name, second.name));
}
