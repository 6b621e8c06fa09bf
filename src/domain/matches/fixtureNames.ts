import type { Club, Fixture, FixtureSide } from '@stickside/contract';

/** A club's name, then a designation such as "MO14-2", "H3", "Heren 2" or "Veteranen A". */
const teamNamePattern =
  /^(.+?)\s+((?:heren|dames|veteranen|veterinnen|jongens|meisjes|men|women|ladies)\s+\S+|\S*\d\S*)$/i;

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

/** Returns "MO14-1 – Zwaluwen": the club's own sides by team, and the others by club. */
export function formatShortFixture({ home, away }: Fixture, club: ClubNames): string {
  return [home, away]
    .map(side => splitFixtureName(side, club)[side.teamId ? 'teamName' : 'clubName'])
    .join(' – ');
}
