import { normalizeLine } from './typedText';

const naturalCollator = new Intl.Collator('nl', { numeric: true, sensitivity: 'base' });

/** Compares in natural sort order: "Heren 2" before "Heren 10", ignoring case and accents. */
export function compareNames(first: string, second: string): number {
  return naturalCollator.compare(first, second);
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareNames(first.name, second.name);
}

/** The letters that NFD does not decompose. */
const baseLetters: Record<string, string> = { ı: 'i', ø: 'o', ł: 'l', đ: 'd' };

/** Removes case, accents, whitespace, hyphens and apostrophes, as the SQL `normalize_search_text` does. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s'’–-]/g, '')
    .toLowerCase()
    .replace(/[ıøłđ]/g, letter => baseLetters[letter] ?? letter);
}

/**
 * Returns one or more terms, which a match contains in any order. A number stays with the word
 * before it, so that "Heren 1" does not find Heren 21.
 */
export function splitSearchTerms(searchText: string): string[] {
  return normalizeLine(searchText.replace(/,/g, ' ')).split(/ (?!\d)/);
}

export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text.replace(/,/g, ''));
  return splitSearchTerms(searchText).every(term =>
    normalizedText.includes(normalizeSearchText(term)),
  );
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}
