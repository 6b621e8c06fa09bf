import { cleanCellText, createTextKey } from './cellText';
import { CellError, type CellParser } from './ImportRow';

const zeroDecimalsPattern = /[.,]00?$/;

/** Reads text that has at least one letter or digit. */
export function createTextParser(maxLength: number): CellParser<string> {
  return text => {
    if (!createTextKey(text)) return new CellError('invalidCharacters');
    return text.length > maxLength ? new CellError('tooLong') : text;
  };
}

export const parseName = createTextParser(100);

/** Reads a member or match number, without the formatting that a spreadsheet gives numbers. */
export const parseIdentifier: CellParser<string> = (text, rawText) => {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) return new CellError('invalidNumber');
  const wholeNumber = text.replace(zeroDecimalsPattern, '');
  const isNumber = /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(wholeNumber);
  return parseName(isNumber ? wholeNumber.replace(/\D/g, '') : text, rawText);
};

/** Ignores case, and the leading zeros that a spreadsheet drops. */
export function createIdentifierKey(identifier: string): string {
  return identifier
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^0+(?=.)/, '');
}

export function createIntegerParser(min: number, max: number): CellParser<number> {
  return text => {
    const digits = text.normalize('NFKC').replace(zeroDecimalsPattern, '').replace(/^[−–]/, '-');
    const value = /^[+-]?\d+$/.test(digits) ? Number(digits) : NaN;
    return value >= min && value <= max ? value : new CellError('invalidNumber');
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
    for (const itemText of rawText.split(separatorPattern).map(cleanCellText).filter(Boolean)) {
      const item = parseItem(itemText, itemText);
      if (item instanceof CellError) return item;
      items.add(item);
    }
    return items.size > maxItemCount ? new CellError('tooLong') : [...items];
  };
}
