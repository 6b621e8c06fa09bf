import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import type { ImportMatch, ImportOption, ImportPerson, ImportQuestion } from '@stickside/contract';
import { useFormatters } from '@ui/shared/i18n';

import { formatPersonDetails, getOptionLabel, joinLines } from '../importLabels';
import { useMatchFormatter } from './useMatchFormatter';

interface OptionTexts {
  title: string;
  subtitle?: string;
}

function describeKnownPerson(
  t: TFunction,
  { person }: ImportQuestion,
  knownPerson: ImportPerson,
): OptionTexts {
  const { name, rowNumber, childNames } = knownPerson;
  const newChildNames =
    person?.childNames.filter(childName => !childNames.includes(childName)) ?? [];
  const newEmail = person?.email === knownPerson.email ? undefined : person?.email;
  return {
    title: rowNumber
      ? t('importQuestions.personInRow', { name, rowNumber })
      : t('importQuestions.knownPerson', { name }),
    subtitle: joinLines(
      formatPersonDetails(t, knownPerson),
      newEmail && t('importQuestions.newEmail', { email: newEmail }),
      newChildNames.length > 0 &&
        t('importQuestions.gainsAccess', { childNames: newChildNames.join(', ') }),
    ),
  };
}

/** Returns a function that gives an option's label, with the facts and consequences that decide it. */
export function useOptionTexts(question: ImportQuestion): (option: ImportOption) => OptionTexts {
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormatters();
  const formatMatch = useMatchFormatter();
  const { type, options, match, person, teamChange } = question;

  function describeStoredMatch(storedMatch: ImportMatch, label: string): OptionTexts {
    const { title, startsAt, answerCount = 0 } = storedMatch;
    const isSameDay = match && getLocalDate(match.startsAt) === getLocalDate(startsAt);
    return {
      title: isSameDay ? label : t('importQuestions.matchMoved', { date: formatDate(startsAt) }),
      subtitle: joinLines(
        title !== match?.title && title,
        t('imports.previousStart', { start: formatMatch(storedMatch) }),
        answerCount > 0 && t('importQuestions.answersReset', { count: answerCount }),
      ),
    };
  }

  function getHint({ kind, value }: ImportOption): string | undefined {
    const childNames = person?.childNames.join(', ');
    const teamNames = [...new Set(teamChange?.oldRoles.map(role => role.teamName))].join(', ');
    const dates = options.flatMap(option =>
      option.match ? formatDate(option.match.startsAt) : [],
    );
    switch (`${type}.${kind}` as const) {
      case 'headerRow.row':
        return t('imports.row', { rowNumber: value });
      case 'sameMatch.new':
        return t('importQuestions.matchStays', { dates: dates.join(', '), count: dates.length });
      case 'samePerson.new':
      case 'reusedMemberNumber.new':
      case 'deletedMember.new':
        return t('importQuestions.newMember');
      case 'sameParent.new':
        return t('importQuestions.newParent', { childNames });
      case 'removedParentLink.none':
        return t('importQuestions.linkRemoved');
      case 'removedParentLink.import':
        return t('importQuestions.gainsAccess', { childNames });
      case 'teamChange.move':
        return t('importQuestions.leavesTeams', { teamNames });
      case 'teamChange.add':
        return t('importQuestions.staysInTeams', { teamNames });
      case 'unreadableRow.skip':
        return t('importQuestions.unreadableHint');
      default:
        return undefined;
    }
  }

  return option => {
    const label = getOptionLabel(t, type, option);
    if (option.match) return describeStoredMatch(option.match, label);
    if (option.person) return describeKnownPerson(t, question, option.person);
    if (!option.date) return { title: label, subtitle: getHint(option) };
    return {
      title: formatPattern(option.date, 'dddd D MMMM YYYY'),
      subtitle: t('importQuestions.allDates', { order: label }),
    };
  };
}
