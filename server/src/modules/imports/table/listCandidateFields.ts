import type { ImportField } from '@stickside/contract';

import { splitWords } from '../../../textKeys';
import { listFields, type TableFormat } from './TableFormat';
import type { ValueRule } from './valueRules';

/** Words in the headers of common columns that no import stores. */
const unrelatedHeaderPattern =
  /\b(notes?|remarks?|comments?|opmerking(en)?|birth\w*|dob|geb|geboorte\w*|postcode|postal|zip|street|straat|city|woonplaats|iban|competitie|competition|division|league|poule|klasse|season|seizoen|day|dag|timestamp|tijdstempel)\b/;
const minAliasLength = 3;
const minMatchingFraction = 0.6;

export interface CandidateField<Field> {
  field: Field;
  /** Whether the evidence suffices for a suggestion. */
  isLikely: boolean;
}

function joinWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

function matchesRule(values: string[], rule: ValueRule | undefined): boolean {
  return values.filter(value => rule?.test(value)).length >= values.length * minMatchingFraction;
}

/**
 * Returns the fields without a column that an unknown column can hold. Its `values` decide for a
 * field with a value rule. For any other field, `header` must contain one of its aliases.
 */
export function listCandidateFields<Field extends ImportField>(
  { header, values }: { header: string; values: string[] },
  format: TableFormat<Field>,
  hasColumn: (field: Field) => boolean,
): CandidateField<Field>[] {
  const headerWords = joinWords(header);
  if (values.length === 0 || unrelatedHeaderPattern.test(headerWords)) return [];
  const rules = format.getValueRules(hasColumn);
  const isInHeader = (field: Field): boolean =>
    format.headersByField[field].some(
      alias => alias.length >= minAliasLength && headerWords.includes(joinWords(alias)),
    );
  const matchingFields = (Object.keys(rules) as Field[]).filter(field =>
    matchesRule(values, rules[field]),
  );
  const likelyField =
    matchingFields.findLast(isInHeader) ?? matchingFields.find(field => rules[field]?.isConclusive);
  const headerFields = listFields(format).filter(field => !rules[field] && isInHeader(field));
  return [...matchingFields, ...headerFields]
    .filter(field => !hasColumn(field))
    .map(field => ({ field, isLikely: field === likelyField }));
}

/** Returns the likely fields of a column whose `values` do not fit the `field` of its header, as "H" and "A" under "Venue". */
export function listAlternativeFields<Field extends ImportField>(
  { field, values }: { field?: Field; values: string[] },
  format: TableFormat<Field>,
  hasColumn: (field: Field) => boolean,
): CandidateField<Field>[] {
  const rule = field && format.getValueRules(hasColumn)[field];
  if (!rule || matchesRule(values, rule)) return [];
  return listCandidateFields({ header: '', values }, format, hasColumn).filter(
    candidate => candidate.isLikely,
  );
}
