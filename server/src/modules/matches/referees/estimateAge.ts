import type { Team } from '@stickside/contract';

export type NamedTeam = Pick<Team, 'name' | 'category'>;

const adultAge = 30;
/** The estimate for a child whose team has no age limit in its name. */
const childAge = 12;

/** "MO14-1", "JO10", "U12 Girls", "Under 16s", "Meisjes onder 18". */
const ageLimitPattern = /\b(?:[a-z]?[ou]|under|onder)[ -]?(\d{1,2})(?!\d)/i;
const youthPattern = /\b(?:boys|girls|youth|junior|jongens|meisjes|jeugd|mini|benjamin)/i;

function findAgeLimit({ name, category }: NamedTeam): number | undefined {
  const text = `${name} ${category}`;
  const ageLimit = ageLimitPattern.exec(text)?.[1];
  if (ageLimit) return Number(ageLimit);
  return youthPattern.test(text) ? childAge : undefined;
}

/**
 * Estimates the age of a member who plays in `teams`, since no birth date is stored: the highest of
 * their age limits, or without one a child's age when `hasParent`.
 */
export function estimateAge(teams: NamedTeam[], { hasParent = false } = {}): number {
  const ageLimits = teams.flatMap(team => findAgeLimit(team) ?? []);
  if (ageLimits.length > 0) return Math.max(...ageLimits);
  return hasParent ? childAge : adultAge;
}
