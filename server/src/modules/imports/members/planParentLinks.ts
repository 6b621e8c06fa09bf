import type { ListedLink } from './identity/identifyParents';
import type { PersonIndex } from './identity/PersonIndex';

/** A removed parent's address also counts under another name, because the address gives the access. */
function wasRemoved({ parent, child, email }: ListedLink, index: PersonIndex): boolean {
  return (
    child.removedParents.includes(parent) ||
    (email !== undefined && index.isRemovedParentEmail(child, email))
  );
}

function askToRestore(
  { row, nameField, name, email, phone, parent, child }: ListedLink,
  index: PersonIndex,
): boolean {
  const option = row.askQuestion({
    type: 'removedParentLink',
    key: index.hashKey(`${parent.optionId} ${child.optionId}`),
    subject: name,
    field: nameField,
    person: { name, email, phone, teamNames: [], childNames: [child.name] },
    options: [{ kind: 'none', isSuggested: true }, { kind: 'import' }],
  });
  return option?.kind === 'import';
}

/** Returns those of `listedLinks` that the import adds. */
export function planParentLinks(listedLinks: ListedLink[], index: PersonIndex): ListedLink[] {
  const newLinksByKey = new Map<string, ListedLink>();
  for (const link of listedLinks) {
    const { parent, child } = link;
    if (!parent.isActive || child.linkedParents.includes(parent)) continue;
    const isCircular =
      parent === child ||
      parent.linkedParents.includes(child) ||
      newLinksByKey.has(`${child.id} ${parent.id}`);
    if (isCircular) link.row.addError(link.nameField, 'ownParent');
    else if (!wasRemoved(link, index) || askToRestore(link, index)) {
      newLinksByKey.set(`${parent.id} ${child.id}`, link);
    }
  }
  return [...newLinksByKey.values()];
}
