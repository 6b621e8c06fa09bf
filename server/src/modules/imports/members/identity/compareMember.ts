import { createValueKey } from '../../../directory/memberHistory';
import type { MemberEntry } from '../entries/readMemberEntries';
import { hasSameRosterGroup } from '../hasSameRosterGroup';
import type { Candidate, Comparison, Identity, Likelihood } from './Identity';
import type { Person } from './Person';
import type { PersonIndex } from './PersonIndex';

export type MemberIdentity = Identity<MemberEntry>;

/** A deleted parent has no link left to compare with, and does not count. */
function compareParents(
  index: PersonIndex,
  { entries }: MemberIdentity,
  person: Person,
): Comparison {
  const parents = entries.flatMap(entry => entry.parents);
  const storedParents = [...person.linkedParents, ...person.removedParents];
  const listedParents = person.memberEntries.flatMap(entry => entry.parents);
  const hasSameParent = parents.some(({ name, email }) => {
    const nameKey = createValueKey('name', name);
    const hasName = (parent: Person): boolean => index.hasValue(parent, nameKey);
    // With the address of a namesake, the entry is that namesake.
    const emailOwners = index
      .findPeople({ valueKeys: { email: email && createValueKey('email', email) } }, ['email'])
      .filter(owner => owner.stored && hasName(owner));
    return (
      storedParents.some(parent =>
        emailOwners.length > 0 ? emailOwners.includes(parent) : hasName(parent),
      ) ||
      listedParents.some(
        parent =>
          createValueKey('name', parent.name) === nameKey &&
          (!email || !parent.email || email === parent.email),
      )
    );
  });
  if (hasSameParent) return 'equal';
  if (parents.every(parent => index.matchesDeletedMember(parent))) return 'absent';
  return person.hasParents ? 'different' : 'added';
}

/** A team's coach can have the name of one of its players, so the roster group must be equal too. */
function sharesTeam({ entries }: MemberIdentity, person: Person): boolean {
  const knownRoles = [
    ...person.storedRoles,
    ...person.memberEntries.flatMap(({ teams, roles = ['player' as const] }) =>
      teams.flatMap(team => roles.map(role => ({ teamId: team.id, role }))),
    ),
  ];
  return entries.some(({ teams, roles }) =>
    knownRoles.some(
      known =>
        teams.some(team => team.id === known.teamId) &&
        (roles?.some(role => hasSameRosterGroup(role, known.role)) ?? true),
    ),
  );
}

function collectEvidence(index: PersonIndex, identity: MemberIdentity, person: Person) {
  const values = index.compareValues(identity, person);
  const parents = compareParents(index, identity, person);
  const details = [values.email, values.phone, parents];
  const hasSameTeam = sharesTeam(identity, person);
  return {
    ...values,
    parents,
    hasSameTeam,
    hasSameDetail: details.includes('equal'),
    canBeParent:
      parents !== 'equal' &&
      person.children.length > 0 &&
      identity.entries.some(entry => entry.parents.length > 0),
    canBeDeleted:
      identity.entries.some(entry => entry.teams.length > 0) &&
      index.matchesDeletedMember(identity),
    hasConflict: details.includes('different'),
    hasOnlyName:
      [values.memberNumber, ...details].every(comparison => comparison === 'absent') &&
      identity.entries.every(
        ({ teams, roles }) => roles?.length === 0 || teams.every(team => team.isArchived),
      ),
    count:
      [values.name, ...details].filter(value => value === 'equal').length + Number(hasSameTeam),
  };
}

type Evidence = ReturnType<typeof collectEvidence>;

/** Whether the details identify the person, without giving another address access to their account. */
function isConfirmed({ email, hasSameDetail }: Evidence): boolean {
  return email === 'equal' || (email === 'absent' && hasSameDetail);
}

function getNamesakeLikelihood(evidence: Evidence, person: Person): Likelihood {
  const { name, memberNumber, email, parents, hasSameTeam, hasSameDetail, hasConflict } = evidence;
  if (name === 'different') {
    // A family shares an address, so another name is a new spelling only within one team.
    const canBeRenamed = email === 'equal' && hasSameTeam && memberNumber !== 'different';
    return canBeRenamed && !person.isInFile ? 'possible' : 'different';
  }
  if (memberNumber === 'different')
    return hasSameDetail && !person.isInFile ? 'likely' : 'different';
  // A child can have the details of a parent, and a deleted member those of a namesake.
  if ((evidence.canBeParent || evidence.canBeDeleted) && !hasSameTeam) return 'possible';
  if (isConfirmed(evidence)) return 'same';
  if (hasConflict) {
    if (person.isInFile) return 'different';
    return hasSameDetail || hasSameTeam ? 'likely' : 'unlikely';
  }
  // These rows give nobody access: the import does not change a deactivated member.
  if (evidence.hasOnlyName || !person.isActive) return 'same';
  if (hasSameTeam && email === 'absent' && parents === 'absent') return 'same';
  return hasSameDetail || hasSameTeam ? 'likely' : 'possible';
}

/** Compares `identity` with a person who has its name or its address. */
export function compareNamesake(
  index: PersonIndex,
  identity: MemberIdentity,
  person: Person,
): Candidate {
  const evidence = collectEvidence(index, identity, person);
  return {
    person,
    likelihood: getNamesakeLikelihood(evidence, person),
    evidenceCount: evidence.count,
  };
}

function getNumberOwnerLikelihood(evidence: Evidence): Likelihood {
  if (evidence.name === 'equal' || isConfirmed(evidence)) return 'same';
  return evidence.hasConflict && !evidence.hasSameDetail ? 'unlikely' : 'possible';
}

/** Compares `identity` with a person who has or had its member number. */
export function compareNumberOwner(
  index: PersonIndex,
  identity: MemberIdentity,
  person: Person,
): Candidate {
  const evidence = collectEvidence(index, identity, person);
  return { person, likelihood: getNumberOwnerLikelihood(evidence), evidenceCount: evidence.count };
}
