import type { ImportPerson } from '@stickside/contract';

import type { Caller } from '../../../../access/caller';
import {
  createQuestionId,
  type QuestionDefinition,
  type QuestionOption,
} from '../../questions/QuestionLog';
import type { Candidate, Identity } from './Identity';
import { Person } from './Person';
import type { PersonIndex } from './PersonIndex';

const maxCandidateCount = 10;

interface PersonOption extends QuestionOption {
  selectedPerson?: Person;
}

type PersonQuestion = Omit<QuestionDefinition<PersonOption>, 'key'>;

function describePerson(person: Person, caller: Caller): ImportPerson {
  const isHidden = person.isContactHiddenFrom(caller);
  const teamNames = [
    ...person.storedRoles.flatMap(role => (role.state === 'current' ? role.teamName : [])),
    ...person.memberEntries.flatMap(entry => entry.teams.map(team => team.name)),
  ];
  const children = person.children.filter(child => !child.removedParents.includes(person));
  return {
    name: person.name,
    memberNumber: person.getValue('memberNumber'),
    email: isHidden ? undefined : person.getValue('email'),
    phone: isHidden ? undefined : person.getValue('phone'),
    teamNames: [...new Set(teamNames)],
    childNames: [...new Set(children)].map(child => child.name),
    rowNumber: person.entries[0]?.row.rowNumber,
  };
}

/**
 * Returns a question's choice between a new person and `candidates`. Candidates who share only a
 * name get their own variant, so that one answer for all likely candidates does not cover them.
 */
export function buildPersonChoice(
  candidates: Candidate[],
  caller: Caller,
  otherKind: 'skip' | 'none',
): Pick<PersonQuestion, 'options' | 'variant'> {
  const likelyCandidates = candidates.filter(
    ({ likelihood }) => likelihood === 'same' || likelihood === 'likely',
  );
  const sameOptions = [...new Set([...likelyCandidates, ...candidates])]
    .slice(0, maxCandidateCount)
    .map(({ person }, index): PersonOption => ({
      kind: 'same',
      id: person.optionId,
      person: describePerson(person, caller),
      selectedPerson: person,
      isSuggested: index === 0 && likelyCandidates.length === 1,
    }));
  const isLikelyNew =
    candidates.length > 0 && candidates.every(({ likelihood }) => likelihood === 'unlikely');
  return {
    variant: likelyCandidates.length > 0 ? undefined : 'namesake',
    options: [{ kind: 'new', isSuggested: isLikelyNew }, ...sameOptions, { kind: otherKind }],
  };
}

/** Asks one question for all rows of `identity`. */
export function askIdentityQuestion(
  { key, entries }: Identity,
  question: PersonQuestion,
): PersonOption | undefined {
  const [option] = entries.map(({ row, nameField }) =>
    row.askQuestion({ ...question, key, field: nameField }),
  );
  return option;
}

/**
 * Decides who an identity without a certain match is. It asks whether a deleted member returns, and
 * then `question` if `isAmbiguous`. Otherwise the identity is a new person.
 */
export function askUnmatchedIdentity(
  identity: Identity,
  index: PersonIndex,
  { isAmbiguous, ...question }: Omit<PersonQuestion, 'subject'> & { isAmbiguous: boolean },
): PersonOption | undefined {
  const { key, name: subject } = identity;
  const wasDeleted = index.matchesDeletedMember(identity);
  if (wasDeleted) {
    // The answer is remembered, and must not apply to a newcomer who gets the same number.
    const deletedKey = index.hashKey([key, identity.valueKeys.name].join());
    const option = askIdentityQuestion(
      { ...identity, key: deletedKey },
      {
        type: 'deletedMember',
        subject,
        person: question.person,
        options: [{ kind: 'skip', isSuggested: true }, { kind: 'new' }],
      },
    );
    if (option?.kind !== 'new') return option;
  }
  if (isAmbiguous) {
    const option = askIdentityQuestion(identity, { ...question, subject });
    if (option?.kind !== 'new') return option;
  }
  const selectedPerson = new Person(createQuestionId({ type: question.type, key }));
  selectedPerson.wasDeleted = wasDeleted;
  return { kind: 'new', selectedPerson };
}
