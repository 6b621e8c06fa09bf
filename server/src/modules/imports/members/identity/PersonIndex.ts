import {
  createValueKey,
  hashValueKey,
  identityFields,
  type HashingContext,
  type IdentityField,
  type IdentityValues,
} from '../../../directory/memberHistory';
import { groupByKeys } from '../../groupByKeys';
import { memoize } from '../../memoize';
import {
  listDeletedMembers,
  listParentLinks,
  listStoredMembers,
  listStoredRoles,
  type DeletedMember,
} from '../memberQueries';
import type { Comparison, Identity } from './Identity';
import { Person } from './Person';

/** Keeps the import linear when thousands of rows share a name or an address. */
const maxPeoplePerValue = 25;

/** Finds people by their stored values, their former values, and those that the file gives them. */
export class PersonIndex {
  private readonly peopleByValueKey = new Map<string, Set<Person>>();
  private readonly formerOwnersByHash: Map<string, Person[]>;
  private readonly deletedMembersByHash: Map<string, DeletedMember[]>;
  /** Keyed with the server's secret, so that a stored hash does not confirm a guessed name. */
  readonly hashKey: (valueKey: string) => string;

  constructor(
    context: HashingContext,
    readonly storedPeople: Person[],
    deletedMembers: DeletedMember[],
  ) {
    this.hashKey = memoize(valueKey => hashValueKey(context, valueKey));
    this.formerOwnersByHash = groupByKeys(
      storedPeople,
      ({ stored }) => stored?.formerValueHashes ?? [],
    );
    this.deletedMembersByHash = groupByKeys(deletedMembers, member => [
      ...member.nameHashes,
      ...member.numberHashes,
    ]);
    for (const person of storedPeople) this.addValues(person, person.stored ?? {});
  }

  addValues(person: Person, values: IdentityValues): void {
    for (const field of identityFields) {
      const value = values[field];
      if (!value) continue;
      const key = createValueKey(field, value);
      this.peopleByValueKey.set(key, (this.peopleByValueKey.get(key) ?? new Set()).add(person));
    }
  }

  /** Returns the people who have or had the value of `identity` in one of `fields`. */
  findPeople({ valueKeys }: Pick<Identity, 'valueKeys'>, fields: IdentityField[]): Person[] {
    const people = new Set<Person>();
    for (const key of fields.flatMap(field => valueKeys[field] ?? [])) {
      const maxSize = people.size + maxPeoplePerValue;
      for (const person of this.peopleByValueKey.get(key) ?? []) {
        if (people.add(person).size === maxSize) break;
      }
      if (this.formerOwnersByHash.size === 0) continue;
      for (const owner of this.formerOwnersByHash.get(this.hashKey(key)) ?? []) people.add(owner);
    }
    return [...people];
  }

  hasFormerValue({ stored }: Person, valueKey: string): boolean {
    return stored?.formerValueHashes.some(hash => hash === this.hashKey(valueKey)) ?? false;
  }

  hasValue(person: Person, valueKey: string): boolean {
    return (
      this.peopleByValueKey.get(valueKey)?.has(person) === true ||
      this.hasFormerValue(person, valueKey)
    );
  }

  /** Whether `email` would give a parent whose link was removed access to `child` again. */
  isRemovedParentEmail(child: Person, email: string): boolean {
    const hasEmail = (parent: Person): boolean =>
      this.hasValue(parent, createValueKey('email', email));
    return child.removedParents.some(hasEmail) && !child.linkedParents.some(hasEmail);
  }

  compareValues({ valueKeys }: Identity, person: Person): Record<IdentityField, Comparison> {
    const compareField = (field: IdentityField): Comparison => {
      const key = valueKeys[field];
      if (!key) return 'absent';
      if (this.hasValue(person, key)) return 'equal';
      return person.getValue(field) ? 'different' : 'added';
    };
    return {
      memberNumber: compareField('memberNumber'),
      name: compareField('name'),
      email: compareField('email'),
      phone: compareField('phone'),
    };
  }

  /** Whether a deleted member had `memberNumber`, or had `name` and no other number. */
  matchesDeletedMember({ name, memberNumber }: { name: string; memberNumber?: string }): boolean {
    if (this.deletedMembersByHash.size === 0) return false;
    const namesakes = this.deletedMembersByHash.get(this.hashKey(createValueKey('name', name)));
    const numberHash = memberNumber && this.hashKey(createValueKey('memberNumber', memberNumber));
    if (numberHash && this.deletedMembersByHash.has(numberHash)) return true;
    return (namesakes ?? []).some(({ numberHashes }) => !numberHash || numberHashes.length === 0);
  }
}

export async function loadPersonIndex(context: HashingContext): Promise<PersonIndex> {
  const members = await listStoredMembers(context);
  const peopleById = new Map(members.map(member => [member.id, new Person(member.id, member)]));
  for (const role of await listStoredRoles(context)) {
    peopleById.get(role.memberId)?.storedRoles.push(role);
  }
  for (const [table, listName] of [
    ['parentLinks', 'linkedParents'],
    ['removedParentLinks', 'removedParents'],
  ] as const) {
    for (const { parentId, childId } of await listParentLinks(context, table)) {
      const parent = peopleById.get(parentId);
      const child = peopleById.get(childId);
      if (!parent || !child || child.linkedParents.includes(parent)) continue;
      child[listName].push(parent);
      parent.children.push(child);
    }
  }
  return new PersonIndex(context, [...peopleById.values()], await listDeletedMembers(context));
}
