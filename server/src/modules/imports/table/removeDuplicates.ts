import { isDeepStrictEqual } from 'node:util';

import type { ImportRow } from './ImportRow';

/**
 * Keeps the first entry of each key. A later one is dropped, and gets an error on `field` unless
 * `getContent` finds it equal to the first.
 */
export function removeDuplicates<Field extends string, Entry extends { row: ImportRow<Field> }>(
  entries: Entry[],
  field: Field,
  getKey: (entry: Entry) => string,
  getContent: (entry: Entry) => unknown,
): Entry[] {
  const entriesByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const key = getKey(entry);
    const firstEntry = entriesByKey.get(key);
    if (!firstEntry) entriesByKey.set(key, entry);
    else if (!isDeepStrictEqual(getContent(firstEntry), getContent(entry))) {
      entry.row.addError(field, 'duplicateRow');
    }
  }
  return [...entriesByKey.values()];
}
