import type { ImportPerson } from '@stickside/contract';

import type { Caller } from '../../../../access/caller';
import { createValueKey } from '../../../directory/memberHistory';
import type { QuestionOption } from '../../questions/QuestionLog';
import type { MemberEntry } from '../entries/readMemberEntries';
import { compareNamesake, compareNumberOwner, type MemberIdentity } from './compareMember';
import { findSamePerson, listIdentities, resolveIdentities, type Candidate } from './Identity';
import type { Person } from './Person';
import type { PersonIndex } from './PersonIndex';
import { askIdentityQuestion, askUnmatchedIdentity, buildPersonChoice } from './personQuestions';

function describeMember({
  name,
  memberNumber,
  email,
  phone,
  entries,
}: MemberIdentity): ImportPerson {
  const teamNames = new Set(entries.flatMap(entry => entry.teams.map(team => team.name)));
  return { name, memberNumber, email, phone, teamNames: [...teamNames], childNames: [] };
}

/** Omits the rows of `identity`, whose question has the answer `skip` or none. */
function omitRows(
  { entries }: MemberIdentity,
  candidates: Candidate[],
  option: QuestionOption | undefined,
): void {
  for (const { person } of candidates) person.hasUnresolvedRow = true;
  if (option) for (const { row } of entries) row.markSkipped('answer');
}

/** Adds each entry to the `memberEntries` of a stored or new person, and returns those people. */
export function identifyMembers(
  entries: MemberEntry[],
  index: PersonIndex,
  caller: Caller,
): Person[] {
  const people = new Set<Person>();

  function assignPerson(identity: MemberIdentity, person: Person): void {
    person.memberEntries.push(...identity.entries);
    index.addValues(person, identity);
    people.add(person);
  }

  /** Returns false when the number belongs to nobody, or passes from another member to `identity`. */
  function resolveByNumber(identity: MemberIdentity): boolean {
    const candidates = index
      .findPeople(identity, ['memberNumber'])
      .map(person => compareNumberOwner(index, identity, person));
    const owners = candidates.filter(({ person }) => {
      const storedNumber = person.stored?.memberNumber ?? '';
      return createValueKey('memberNumber', storedNumber) === identity.valueKeys.memberNumber;
    });
    const person = findSamePerson(candidates) ?? findSamePerson(owners);
    if (person) assignPerson(identity, person);
    if (person || owners.length === 0) return person !== undefined;

    const option = askIdentityQuestion(identity, {
      type: 'reusedMemberNumber',
      subject: identity.memberNumber ?? '',
      person: describeMember(identity),
      options: buildPersonChoice(owners, caller, 'skip').options,
    });
    if (option?.kind === 'new') {
      for (const owner of owners) owner.person.numberSuccessor = identity;
      return false;
    }
    if (option?.selectedPerson) assignPerson(identity, option.selectedPerson);
    else omitRows(identity, owners, option);
    return true;
  }

  function askPerson(identity: MemberIdentity, candidates: Candidate[]): Person | undefined {
    const option = askUnmatchedIdentity(identity, index, {
      ...buildPersonChoice(candidates, caller, 'skip'),
      type: 'samePerson',
      person: describeMember(identity),
      errorCode: 'ambiguousMember',
      isAmbiguous: candidates.length > 0,
    });
    if (!option?.selectedPerson) omitRows(identity, candidates, option);
    return option?.selectedPerson;
  }

  const identities = listIdentities(entries, ({ row, parents }) =>
    [
      row.sheetName,
      row.getText('team'),
      ...parents.map(parent => parent.email ?? parent.name),
    ].join(),
  );
  resolveIdentities(
    identities.filter(identity => !resolveByNumber(identity)),
    {
      listCandidates: identity =>
        index
          .findPeople(identity, ['email', 'name'])
          .map(person => compareNamesake(index, identity, person)),
      askPerson,
      assignPerson,
    },
  );
  return [...people];
}
