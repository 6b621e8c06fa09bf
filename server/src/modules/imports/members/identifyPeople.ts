import { randomUUID } from 'node:crypto';

import { groupBy } from '@stickside/contract';

import { createIdentifierKey } from '../table/cellParsers';
import { createTextKey } from '../table/cellText';
import type { StoredMember } from './memberQueries';
import type { MemberEntry, PersonEntry } from './readMemberEntries';

/** A stored or new member, with the file's entries that describe them. */
export interface Person {
  id: string;
  stored?: StoredMember;
  hasNumber: boolean;
  memberEntries: MemberEntry[];
  parentEntries: PersonEntry[];
}

interface Identity {
  name: string;
  email?: string | null;
  memberNumber?: string | null;
}

function isMemberEntry(entry: PersonEntry): entry is MemberEntry {
  return 'parents' in entry;
}

function isInFile(person: Person): boolean {
  return person.memberEntries.length + person.parentEntries.length > 0;
}

function createKeys({ name, email, memberNumber }: Identity): {
  number: string | undefined;
  nameAndEmail: string;
  name: string;
} {
  const nameKey = `name ${createTextKey(name)}`;
  return {
    number: memberNumber ? `number ${createIdentifierKey(memberNumber)}` : undefined,
    nameAndEmail: `${nameKey} <${email ?? ''}>`,
    name: nameKey,
  };
}

/** Whether `entry` can describe `person`, who has the same name and another e-mail address. */
function canDifferInEmail(entry: PersonEntry, person: Person): boolean {
  if (!entry.email) return !isMemberEntry(entry) || !isInFile(person);
  const { stored } = person;
  return !isInFile(person) && (stored?.email === null || stored?.isContactSelfEdited === true);
}

class PersonIndex {
  private readonly peopleByKey = new Map<string | undefined, Set<Person>>();

  add(person: Person, identity: Identity): void {
    person.hasNumber ||= Boolean(identity.memberNumber);
    for (const key of Object.values(createKeys(identity)).filter(Boolean)) {
      this.peopleByKey.set(key, (this.peopleByKey.get(key) ?? new Set<Person>()).add(person));
    }
  }

  /** Two different member numbers are two people, whatever their names. */
  private findSameNamePeople(entry: PersonEntry, key: string): Person[] {
    const people = [...(this.peopleByKey.get(key) ?? [])];
    return entry.memberNumber ? people.filter(person => !person.hasNumber) : people;
  }

  findByNumberOrEmail(entry: PersonEntry): Person[] {
    const keys = createKeys(entry);
    return [
      ...(this.peopleByKey.get(keys.number) ?? this.findSameNamePeople(entry, keys.nameAndEmail)),
    ];
  }

  findByName(entry: PersonEntry): Person[] {
    const sameNamePeople = this.findSameNamePeople(entry, createKeys(entry).name);
    return sameNamePeople.filter(person => canDifferInEmail(entry, person));
  }
}

/** Returns the person of each entry and of each parent in it. An ambiguous entry gets an error. */
export function identifyPeople(
  memberEntries: MemberEntry[],
  storedMembers: StoredMember[],
): Map<PersonEntry, Person> {
  const index = new PersonIndex();
  const personByEntry = new Map<PersonEntry, Person>();
  const createPerson = (stored?: StoredMember): Person => ({
    id: stored?.id ?? randomUUID(),
    stored,
    hasNumber: false,
    memberEntries: [],
    parentEntries: [],
  });
  function assignEntry(entry: PersonEntry, candidates: Person[]): void {
    if (candidates.length > 1) {
      entry.row.addError(entry.nameField, 'ambiguousMember');
      return;
    }
    const person = candidates[0] ?? createPerson();
    if (isMemberEntry(entry)) person.memberEntries.push(entry);
    else person.parentEntries.push(entry);
    personByEntry.set(entry, person);
    index.add(person, entry);
  }

  for (const stored of storedMembers) index.add(createPerson(stored), stored);
  const allEntries = [...memberEntries, ...memberEntries.flatMap(entry => entry.parents)];
  const entriesByPrecision = groupBy(allEntries, entry =>
    Boolean(entry.memberNumber ?? entry.email),
  );
  const entries = [true, false].flatMap(isPrecise => entriesByPrecision.get(isPrecise) ?? []);

  // Exact matches are assigned first, so that `findByName` skips a member whom another row identifies.
  for (const entry of entries) {
    const candidates = index.findByNumberOrEmail(entry);
    if (candidates.length === 1) assignEntry(entry, candidates);
  }
  for (const entry of entries.filter(entry => !personByEntry.has(entry))) {
    const candidates = index.findByNumberOrEmail(entry);
    assignEntry(entry, candidates.length > 0 ? candidates : index.findByName(entry));
  }
  return personByEntry;
}
