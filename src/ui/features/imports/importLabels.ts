import type { TFunction } from 'i18next';

import type { OptionKind } from '@domain/imports/questions';
import {
  maxStandingRowCount,
  type ImportColumn,
  type ImportField,
  type ImportOption,
  type ImportPerson,
  type ImportQuestion,
  type ImportQuestionType,
  type ImportRowError,
  type ImportRowPosition,
  type ImportSheet,
  type TeamRole,
} from '@stickside/contract';
import { joinDetails } from '@ui/shared/i18n';
import type { importQuestionTexts } from '@ui/shared/i18n/texts/importQuestions';

type OptionKey = keyof typeof importQuestionTexts.en.options;

/** The kinds whose label depends on the question's type. */
const optionKeys: Partial<Record<`${ImportQuestionType}.${OptionKind}`, OptionKey>> = {
  'headerRow.none': 'noHeader',
  'footerRow.skip': 'note',
  'footerRow.import': 'data',
  'teamName.new': 'newTeam',
  'teamName.none': 'noTeam',
  'role.none': 'noRole',
  'status.none': 'notCancelled',
  'sameMatch.new': 'newMatch',
  'sameMatch.same': 'sameMatch',
  'deletedMatch.new': 'addAgain',
  'deletedMember.new': 'addAgain',
  'removedParentLink.import': 'linkAgain',
};

export function joinLines(...lines: (string | false | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function getQuestionTitle(t: TFunction, { type, subject, column }: ImportQuestion): string {
  return column && !subject
    ? t('importQuestions.unnamedColumn', { letter: column.letter })
    : t(`importQuestions.titles.${type}`, { subject });
}

export function getOptionLabel(
  t: TFunction,
  type: ImportQuestionType,
  { kind, value, label }: ImportOption,
): string {
  switch (kind) {
    case 'field':
      return t(`importFields.${value as ImportField}`);
    case 'role':
      return t(`common.roles.${value as TeamRole}`);
    case 'row':
    case 'team':
      return label ?? value;
    default:
      return t(`importQuestions.options.${optionKeys[`${type}.${kind}`] ?? kind}`);
  }
}

export function formatRowPosition(
  t: TFunction,
  { rowNumber, sheetName }: ImportRowPosition,
): string {
  return joinDetails(sheetName, t('imports.row', { rowNumber }));
}

export function formatSampleValues(t: TFunction, { sampleValues }: ImportColumn): string {
  return sampleValues.join(', ') || t('importQuestions.emptyColumn');
}

export function formatSheetDetails(t: TFunction, { rowCount, isHidden }: ImportSheet): string {
  return joinDetails(
    t('imports.rowCount', { count: rowCount }),
    isHidden && t('importQuestions.hiddenSheet'),
  );
}

export function formatTeamRole(
  t: TFunction,
  { teamName, role }: { teamName: string; role: TeamRole },
): string {
  return t('imports.teamRole', { teamName, role: t(`common.roles.${role}`) });
}

export function formatPersonDetails(
  t: TFunction,
  { memberNumber, email, phone, teamNames, childNames }: ImportPerson,
): string {
  return joinLines(
    joinDetails(
      childNames.length > 0 && t('importQuestions.parentOf', { childNames: childNames.join(', ') }),
      teamNames.join(', '),
      memberNumber && t('importQuestions.memberNumber', { memberNumber }),
    ),
    joinDetails(email, phone),
  );
}

/** Returns "Email: mila@". */
export function formatErrorCell({ column, value }: ImportRowError): string {
  return [column, value].filter(Boolean).join(': ');
}

export function getErrorMessage(t: TFunction, { code }: ImportRowError, clubName: string): string {
  return t(`imports.rowErrors.${code}`, { limit: maxStandingRowCount, clubName });
}
