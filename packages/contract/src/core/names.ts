const naturalCollator = new Intl.Collator('nl', { numeric: true, sensitivity: 'base' });

/** Compares in natural sort order: "Heren 2" before "Heren 10", ignoring case and accents. */
export function compareNames(first: string, second: string): number {
  return naturalCollator.compare(first, second);
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareNames(first.name, second.name);
}

/** Removes case, accents, whitespace, hyphens and apostrophes, so that searches ignore them. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s'’–-]/g, '')
    .toLowerCase();
}

export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}
