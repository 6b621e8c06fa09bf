import type { Club, Fixture, FixtureSide } from '@stickside/contract';

const categoryWord =
  /(?:heren|dames|veteranen|veterinnen|jongens|meisjes|(?:wo)?men(?:['’]?s)?|ladies['’]?|boys|girls|mixed|masters)(?!\S)/
    .source;
/** The start of "MO14-2", "H3" or "2nd XI". */
const teamCode = /[a-z]{1,3}\d|\d+(?:st|nd|rd|th)\b/.source;

/** A club's name, then a designation: all from a category or a team code, or a last word with a digit. */
const teamNamePattern = new RegExp(
  `^(.+?)\\s+((?:${categoryWord}|${teamCode}).*|\\S*\\d\\S*)$`,
  'i',
);

/** A name up to this length fits a row, or wraps there: an ellipsis would leave too little of it. */
const maxUntruncatedLength = 16;

/** A word that can be wider than a side of the match header at 320 pt. */
const longWordPattern = /([^\s-]{11,}-?)/;

export interface NameSegment {
  text: string;
  isTruncatable: boolean;
}

type ClubNames = Pick<Club, 'name' | 'shortName'>;

interface FixtureNameParts {
  clubName: string;
  /** Undefined when the name has no recognisable team designation. */
  teamName?: string;
}

/** Splits "Zwaluwen MO14-2" into its club and its team. `club` is the user's own club. */
export function splitFixtureName({ teamId, name }: FixtureSide, club: ClubNames): FixtureNameParts {
  if (teamId) {
    const clubName = club.shortName ?? club.name;
    const prefixLength = name.startsWith(`${clubName} `) ? clubName.length + 1 : 0;
    return { clubName, teamName: name.slice(prefixLength) };
  }
  const [, clubName = name, teamName] = teamNamePattern.exec(name) ?? [];
  return { clubName, teamName };
}

/** Returns a truncatable club and its team, or undefined when `side.name` must be shown whole. */
export function getNameSegments(side: FixtureSide, club: ClubNames): NameSegment[] | undefined {
  if (side.name.length <= maxUntruncatedLength) return undefined;
  const { clubName, teamName = side.name } = splitFixtureName(side, club);
  if (teamName === side.name) return undefined;
  return [
    { text: clubName, isTruncatable: true },
    { text: teamName, isTruncatable: false },
  ];
}

/** Gives each long word of `name` its own segment. A segment of one word is truncatable. */
export function splitAtLongWords(name: string): NameSegment[] {
  return name
    .split(longWordPattern)
    .map(text => text.trim())
    .filter(Boolean)
    .map(text => ({ text, isTruncatable: !/[\s-]./.test(text) }));
}

/** Returns "MO14-1 – Zwaluwen": the club's own sides by team, and the others by truncatable club. */
export function getShortFixtureSegments({ home, away }: Fixture, club: ClubNames): NameSegment[] {
  function getSegment(side: FixtureSide): NameSegment {
    const { clubName, teamName = side.name } = splitFixtureName(side, club);
    return { text: side.teamId ? teamName : clubName, isTruncatable: !side.teamId };
  }
  const segments = [getSegment(home), { text: '–', isTruncatable: false }, getSegment(away)];
  // An internal match has no truncatable segment, so it is one text that can wrap.
  return home.teamId && away.teamId
    ? [{ text: segments.map(({ text }) => text).join(' '), isTruncatable: false }]
    : segments;
}
