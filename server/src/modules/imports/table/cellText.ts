import { normalizeLine } from '@stickside/contract';

import { createTextKey } from '../../../textKeys';

/** Matches the texts that mark a cell as empty. */
const placeholderPattern = /^([-–—?]+|n\/a|n\.?v\.?t\.?|#(n\/[ab]|[a-z/0]+[!?]))$/i;

/** Returns a cell's text with single spaces, or '' for a placeholder. */
export function normalizeCellText(cell: string): string {
  const text = normalizeLine(cell.replaceAll('\0', ' '));
  return ['NaN', 'NULL'].includes(text) || placeholderPattern.test(text) ? '' : text;
}

const maxExcerptLength = 100;

/** Returns the start of `cell`, for a header or a preview. */
export function getCellExcerpt(cell = ''): string {
  return cell && normalizeCellText(cell.trim().slice(0, maxExcerptLength));
}

export function listFilledCells(cells: string[]): string[] {
  return cells.map(cell => getCellExcerpt(cell)).filter(Boolean);
}

/** Returns the start of a row as one line. */
export function formatCells(cells: string[]): string {
  return listFilledCells(cells).join(', ').slice(0, maxExcerptLength);
}

/** Like `createTextKey`, but a `text` without letters or digits, such as "#", is its own key. */
export function createCellKey(text: string): string {
  return createTextKey(text) || text;
}

/** Returns a function that lists the keys of `aliasesByKey` with an alias that matches `text`. */
export function createAliasLookup<Key extends string>(
  aliasesByKey: Record<Key, readonly string[]>,
): (text: string) => { key: Key; aliasIndex: number }[] {
  const entries = Object.entries<readonly string[]>(aliasesByKey).flatMap(([key, aliases]) =>
    aliases.map((alias, aliasIndex) => ({
      key: key as Key,
      aliasIndex,
      textKey: createCellKey(alias),
    })),
  );
  return text => {
    const textKey = createCellKey(text);
    return entries.filter(entry => entry.textKey === textKey);
  };
}
