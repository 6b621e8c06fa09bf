export interface DemoTeam {
  name: string;
  shortName: string | null;
  category: string;
  isFemale: boolean;
  isYouth: boolean;
  matchTime: string;
  /** Monday is 1. */
  trainingWeekday: number;
  trainingTime: string;
}

const teamRows = [
  ['Dames 1', 'D1', 'Seniors', '14:45', 2, '20:30'],
  ['Dames 2', 'D2', 'Seniors', '12:45', 3, '20:30'],
  ['Heren 1', 'H1', 'Seniors', '14:45', 5, '20:30'],
  ['Heren 2', 'H2', 'Seniors', '12:45', 4, '20:30'],
  ['Veteranen A', 'VA', 'Veterans', '11:00', 4, '20:30'],
  ['Veterinnen A', 'VDA', 'Veterans', '11:00', 1, '20:30'],
  ['MO10-1', null, 'Girls', '08:45', 3, '16:00'],
  ['MO14-1', null, 'Girls', '10:15', 2, '18:00'],
  ['MO14-2', null, 'Girls', '11:45', 4, '18:30'],
  ['MO18-1', null, 'Girls', '14:30', 1, '19:00'],
  ['JO10-2', null, 'Boys', '09:00', 4, '17:30'],
  ['JO12-1', null, 'Boys', '09:30', 5, '17:00'],
  ['JO16-1', null, 'Boys', '13:00', 4, '19:00'],
  ['JO18-1', null, 'Boys', '16:00', 3, '19:00'],
] as const;

export const demoTeams: DemoTeam[] = teamRows.map(
  ([name, shortName, category, matchTime, trainingWeekday, trainingTime]) => ({
    name,
    shortName,
    category,
    matchTime,
    trainingWeekday,
    trainingTime,
    isFemale: /^(Dames|Veterinnen|MO)/.test(name),
    isYouth: shortName === null,
  }),
);

export const opponentClubNames = ['Zwaluwen', 'Kievit', 'Westerduin', 'De Meeuwen', 'Rijnoever'];

export function getOpponentName(opponentClubName: string, team: DemoTeam): string {
  return `${opponentClubName} ${team.shortName ?? team.name}`;
}
