/** Task titles are free text in English or Dutch. The first matching pattern applies. */
const categoryPatterns = [
  ['driver', /\b(driv|car\b|carpool|rijd|chauff|auto\b|vervoer)/i],
  ['snacks', /snack|fruit|lunch|orange|sinaasappel|brood/i],
  ['laundry', /laundry|\bwas(h|sen|beurt|tas|\b)|shirt|tenue/i],
  ['drinks', /\bbar(dienst)?\b|drink|drank|water|coffee|koffie|\btea\b|\bthee\b|l[ei]monade/i],
  ['umpire', /umpir|referee|scheids|fluit|spelleid/i],
  ['photos', /photo|foto|video|film/i],
] as const;

export type TaskCategory = (typeof categoryPatterns)[number][0] | 'other';

export function getTaskCategory(title: string): TaskCategory {
  return categoryPatterns.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other';
}
