import type { Person } from './identifyPeople';
import type { ParentLinkKey } from './memberQueries';
import type { PersonEntry } from './readMemberEntries';

export function isActive(person: Person): boolean {
  return person.stored?.status !== 'deactivated';
}

/** Returns the active parents that the rows of `children` name, and the links that are new. */
export function planParentLinks(
  children: Person[],
  personByEntry: Map<PersonEntry, Person>,
  storedLinks: ParentLinkKey[],
): { parents: Person[]; newLinks: ParentLinkKey[] } {
  const linkKeys = new Set(storedLinks.map(link => `${link.parentId} ${link.childId}`));
  const parents: Person[] = [];
  const newLinks: ParentLinkKey[] = [];
  for (const child of children) {
    for (const entry of child.memberEntries.flatMap(memberEntry => memberEntry.parents)) {
      const parent = personByEntry.get(entry);
      if (!parent || !isActive(parent)) continue;
      parents.push(parent);
      if (parent === child || linkKeys.has(`${child.id} ${parent.id}`)) {
        entry.row.addError(entry.nameField, 'ownParent');
      } else if (!linkKeys.has(`${parent.id} ${child.id}`)) {
        linkKeys.add(`${parent.id} ${child.id}`);
        newLinks.push({ parentId: parent.id, childId: child.id });
      }
    }
  }
  return { parents, newLinks };
}
