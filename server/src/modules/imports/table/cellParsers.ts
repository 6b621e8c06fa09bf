import { createTextKey } from '../../../textKeys';
import { normalizeCellText } from './cellText';
import { CellError, type CellParser } from './ImportRow';

const exponentPattern = /^-?\d(?:[.,](\d+))?e\+(\d+)$/i;
const integerPattern = /^([+-]?(?:\d+|\d{1,3}(?:[., ]\d{3})+))(?:[.,]00?)?$/;

/** Returns an integer without separators, zero decimals or exponent, or `undefined` for other text. */
function unformatNumber(formattedText: string): string | undefined {
  const text = formattedText.normalize('NFKC').replace(/^[−–]/, '-');
  if (exponentPattern.test(text)) return String(Number(text.replace(',', '.')));
  return integerPattern.exec(text)?.[1]?.replace(/[., ]/g, '');
}

/** Reads text that has at least one letter or digit. */
export function createTextParser(maxLength: number): CellParser<string> {
  return text => {
    if (!createTextKey(text)) return new CellError('invalidCharacters');
    return text.length > maxLength ? new CellError('tooLong') : text;
  };
}

export const parseName = createTextParser(100);

/** Reads "Wit, Daan de" as "Daan de Wit". A suffix, as in "Daan de Wit, Jr.", is no first name. */
export const parsePersonName: CellParser<string> = (text, rawText) =>
  parseName(text.replace(/^([^,]+?) ?, ?(?![js]r\.?$)([^, ][^,]*)$/i, '$2 $1'), rawText);

/** Reads a member or match number. An exponent that hides digits (1.23E+11) is `invalidNumber`. */
export const parseIdentifier: CellParser<string> = (text, rawText) => {
  const [, decimals = '', exponent = 0] = exponentPattern.exec(text) ?? [];
  if (Number(exponent) > decimals.length) return new CellError('invalidNumber');
  return parseName(unformatNumber(text) ?? text, rawText);
};

export function createIntegerParser(min: number, max: number): CellParser<number> {
  return text => {
    const value = Number(unformatNumber(text));
    return Number.isInteger(value) && value >= min && value <= max
      ? value
      : new CellError('invalidNumber');
  };
}

/** Reads a cell that holds up to `maxItemCount` values. */
export function createListParser<Item>(
  separatorPattern: RegExp,
  parseItem: CellParser<Item>,
  maxItemCount: number,
): CellParser<Item[]> {
  return (_text, rawText) => {
    const items = new Set<Item>();
    for (const itemText of rawText.split(separatorPattern).map(normalizeCellText).filter(Boolean)) {
      const item = parseItem(itemText, itemText);
      if (item instanceof CellError) return item;
      items.add(item);
    }
    return items.size > maxItemCount ? new CellError('tooLong') : [...items];
  };
}
