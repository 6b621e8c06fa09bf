import type { Caller } from '../../../../access/caller';
import { splitWords } from '../../../../textKeys';
import type { IdentityField } from '../../../directory/memberHistory';
import type { PersonEntry } from '../entries/readMemberEntries';
import {
  listIdentities,
  resolveIdentities,
  type Candidate,
  type Comparison,
  type Identity,
  type Likelihood,
} from './Identity';
import type { Person } from './Person';
import type { PersonIndex } from './PersonIndex';
import { askUnmatchedIdentity, buildPersonChoice } from './personQuestions';

interface ParentEntry extends PersonEntry {
  child: Person;
}

interface ParentIdentity extends Identity<ParentEntry> {
  children: Set<Person>;
}

/** A parent link as one row gives it. */
export interface ListedLink extends ParentEntry {
  parent: Person;
}

type Comparisons = Record<IdentityField, Comparison>;

/** For a `person` who is or was a parent of one of the identity's children. */
function getRelativeLikelihood(
  { name, email }: Comparisons,
  { children }: ParentIdentity,
  person: Person,
): Likelihood {
  // Two parents can share an address.
  if (name === 'different') return email === 'equal' && !person.isInFile ? 'possible' : 'different';
  const hasOtherAccess =
    person.stored?.isAdmin === true ||
    person.storedRoles.length > 0 ||
    person.children.some(child => !children.has(child));
  return email === 'different' || (email === 'added' && hasOtherAccess) ? 'likely' : 'same';
}

function hasChildWithSameLastName({ children }: ParentIdentity, person: Person): boolean {
  const getLastName = ({ name }: Person): string | undefined => splitWords(name).at(-1);
  const lastNames = new Set([...children].map(getLastName));
  return person.children.some(child => lastNames.has(getLastName(child)));
}

function getNamesakeLikelihood(
  { name, email, phone }: Comparisons,
  identity: ParentIdentity,
  person: Person,
): Likelihood {
  if (name === 'different' || identity.children.has(person)) return 'different';
  const hasSameContact = email === 'equal' || phone === 'equal';
  if (!hasSameContact && (email === 'different' || phone === 'different')) {
    return person.isInFile ? 'different' : 'unlikely';
  }
  // A child can have the name and the contact details of a parent.
  if (person.hasParents && person.children.length === 0)
    return hasSameContact ? 'possible' : 'unlikely';
  if (hasSameContact) return email === 'equal' || email === 'absent' ? 'same' : 'likely';
  if (!hasChildWithSameLastName(identity, person)) return 'possible';
  // Nobody can sign in as a parent without an address.
  return email === 'absent' && !person.getValue('email') ? 'same' : 'possible';
}

function compareParent(index: PersonIndex, identity: ParentIdentity, person: Person): Candidate {
  const values = index.compareValues(identity, person);
  const isRelative = person.children.some(child => identity.children.has(child));
  const getLikelihood = isRelative ? getRelativeLikelihood : getNamesakeLikelihood;
  const likelihood = getLikelihood(values, identity, person);
  // A deleted parent's child can have their name and address, and no link that shows it.
  const canBeDeleted = !isRelative && person.stored && index.matchesDeletedMember(identity);
  return {
    person,
    likelihood: likelihood === 'same' && canBeDeleted ? 'possible' : likelihood,
    evidenceCount: [isRelative, values.email === 'equal', values.phone === 'equal'].filter(Boolean)
      .length,
  };
}

/** Whether a row repeats its member as their own parent. */
function isOwnParent(index: PersonIndex, identity: ParentIdentity): boolean {
  return [...identity.children].some(child =>
    Object.values(index.compareValues(identity, child)).every(
      comparison => comparison === 'equal' || comparison === 'absent',
    ),
  );
}

/** Finds or creates the person for each parent in the rows of `children`. */
export function identifyParents(
  children: Person[],
  index: PersonIndex,
  caller: Caller,
): ListedLink[] {
  const entries = children.flatMap(child =>
    child.memberEntries.flatMap(entry => entry.parents).map(entry => ({ ...entry, child })),
  );
  const identities = listIdentities(entries, entry => entry.child.optionId).map(identity => ({
    ...identity,
    children: new Set(identity.entries.map(entry => entry.child)),
  }));
  const links: ListedLink[] = [];
  resolveIdentities(identities, {
    listCandidates: identity =>
      index
        .findPeople(identity, ['email', 'name'])
        .map(person => compareParent(index, identity, person)),
    askPerson(identity, candidates) {
      const { name, email, phone } = identity;
      const childNames = [...identity.children].map(child => child.name);
      return askUnmatchedIdentity(identity, index, {
        ...buildPersonChoice(candidates, caller, 'none'),
        type: 'sameParent',
        person: { name, email, phone, teamNames: [], childNames },
        errorCode: candidates.length > 0 ? 'ambiguousMember' : 'ownParent',
        isAmbiguous: candidates.length > 0 || isOwnParent(index, identity),
      })?.selectedPerson;
    },
    assignPerson(identity, parent) {
      parent.parentEntries.push(...identity.entries);
      parent.children.push(...identity.children);
      index.addValues(parent, identity);
      links.push(...identity.entries.map(entry => ({ ...entry, parent })));
    },
  });
  return links;
}
