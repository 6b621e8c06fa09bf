interface Named {
  name: string;
  shortName: string | null;
}

/** Returns a team's name beside other clubs' teams, such as "Duinrand H2". */
export function getFixtureName(club: Named, team: Named): string {
  return `${club.shortName ?? club.name} ${team.shortName ?? team.name}`;
}
