import { groupBy } from '@stickside/contract';

import {
  createValueKey,
  identityFields,
  type IdentityField,
} from '../../../directory/memberHistory';
import type { PersonEntry } from '../entries/readMemberEntries';
import type { Person } from './Person';

/** The entries that certainly describe one person, with their first value for each field. */
export interface Identity<Entry extends PersonEntry = PersonEntry> extends PersonEntry {
  key: string;
  entries: Entry[];
  valueKeys: Partial<Record<IdentityField, string>>;
}

/** `added`: only the file has a value. `absent`: the file has none. */
export type Comparison = 'equal' | 'different' | 'added' | 'absent';

/** Whether an identity is a known person. The values between `same` and `different` need a question. */
export type Likelihood = 'same' | 'likely' | 'possible' | 'unlikely' | 'different';

export interface Candidate {
  person: Person;
  likelihood: Likelihood;
  /** Decides between candidates that are both `same`, such as a father and son who share an address. */
  evidenceCount: number;
}

/**
 * Groups `entries` by member number, or else by name with address or phone number. Entries with only
 * a name also need an equal `getContextKey`. The identities with the most details are first.
 */
export function listIdentities<Entry extends PersonEntry>(
  entries: Entry[],
  getContextKey: (entry: Entry) => string,
): Identity<Entry>[] {
  const groups = groupBy(entries, entry =>
    entry.memberNumber
      ? createValueKey('memberNumber', entry.memberNumber)
      : `${createValueKey('name', entry.name)} ${entry.email ?? entry.phone ?? getContextKey(entry)}`,
  );
  const identities = [...groups].map(([key, group]) => {
    const [{ row, name, nameField }] = group as [Entry];
    const identity: Identity<Entry> = { key, row, name, nameField, entries: group, valueKeys: {} };
    for (const field of identityFields) {
      const value = group.find(entry => entry[field])?.[field];
      if (!value) continue;
      identity[field] = value;
      identity.valueKeys[field] = createValueKey(field, value);
    }
    return identity;
  });
  const getRank = ({ email, memberNumber, phone }: Identity): number =>
    [email, memberNumber, phone, true].findIndex(Boolean);
  return identities.sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the candidate who needs no question. */
export function findSamePerson(candidates: Candidate[]): Person | undefined {
  const [best, next] = candidates
    .filter(candidate => candidate.likelihood === 'same')
    .sort((first, second) => second.evidenceCount - first.evidenceCount);
  return best?.evidenceCount === next?.evidenceCount ? undefined : best?.person;
}

interface IdentityResolver<Item> {
  listCandidates: (identity: Item) => Candidate[];
  /** Returns `undefined` for an identity that is skipped or has an unanswered question. */
  askPerson: (identity: Item, candidates: Candidate[]) => Person | undefined;
  assignPerson: (identity: Item, person: Person) => void;
}

/** Assigns the certain matches first, so that no question offers a person whom another row rules out. */
export function resolveIdentities<Item>(
  identities: Item[],
  { listCandidates, askPerson, assignPerson }: IdentityResolver<Item>,
): void {
  const unmatchedIdentities: Item[] = [];
  for (const identity of identities) {
    const person = findSamePerson(listCandidates(identity));
    if (person) assignPerson(identity, person);
    else unmatchedIdentities.push(identity);
  }
  for (const identity of unmatchedIdentities) {
    const candidates = listCandidates(identity).filter(
      ({ likelihood }) => likelihood !== 'different',
    );
    const person = findSamePerson(candidates) ?? askPerson(identity, candidates);
    if (person) assignPerson(identity, person);
  }
}
