import { compareByName, groupBy, type TeamFamily } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { MemberContext } from '../../context';
import { listFamilyMembers } from './rotaQueries';

/** Returns a function that maps all members who are connected by parent links to the same id. */
function createRootLookup(members: { id: string; parentIds: string[] }[]): (id: string) => string {
  const mergedIds = new Map<string, string>();
  function findRootId(id: string): string {
    const mergedId = mergedIds.get(id);
    return mergedId === undefined ? id : findRootId(mergedId);
  }
  for (const { id, parentIds } of members) {
    for (const parentId of parentIds) {
      if (findRootId(id) !== findRootId(parentId)) {
        mergedIds.set(findRootId(id), findRootId(parentId));
      }
    }
  }
  return findRootId;
}

/** Lists the families of the players of team `teamId`, in a stable order. */
export async function listTeamFamilies(
  context: MemberContext,
  teamId: string,
): Promise<TeamFamily[]> {
  const members = await listFamilyMembers(context, teamId);
  members.sort(
    (first, second) => compareByName(first, second) || first.id.localeCompare(second.id),
  );
  const findRootId = createRootLookup(members);
  return [...groupBy(members, ({ id }) => findRootId(id)).values()]
    .map(familyMembers => ({
      id: familyMembers[0].id,
      assignees: familyMembers
        .filter(({ parentIds }) => parentIds.length === 0)
        .map(member => addPhotoUrl(context, member)),
      children: familyMembers.filter(({ parentIds }) => parentIds.length > 0),
    }))
    .filter(({ assignees }) => assignees.length > 0);
}
