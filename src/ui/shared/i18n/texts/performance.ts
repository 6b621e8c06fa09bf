import { defineTexts } from '../defineTexts';

export const performanceTexts = defineTexts({
  en: {
    heading: 'Form',
    beforeMatch: 'before this match',
    initials: { won: 'W', drawn: 'D', lost: 'L' },
    recentOutcomes: 'Last results, oldest first: {{outcomes}}',
    record: '{{won}} W · {{drawn}} D · {{lost}} L',
    recordLabel: '{{won}} won, {{drawn}} drawn, {{lost}} lost',
    teamCount: 'of {{teamCount}}',
    previousMatch: {
      won: 'Last time: won {{goalsFor}}–{{goalsAgainst}}',
      drawn: 'Last time: drew {{goalsFor}}–{{goalsAgainst}}',
      lost: 'Last time: lost {{goalsFor}}–{{goalsAgainst}}',
    },
  },
  nl: {
    heading: 'Vorm',
    beforeMatch: 'vóór deze wedstrijd',
    initials: { won: 'W', drawn: 'G', lost: 'V' },
    recentOutcomes: 'Laatste uitslagen, oudste eerst: {{outcomes}}',
    record: '{{won}} W · {{drawn}} G · {{lost}} V',
    recordLabel: '{{won}} gewonnen, {{drawn}} gelijk, {{lost}} verloren',
    teamCount: 'van {{teamCount}}',
    previousMatch: {
      won: 'Vorige keer: {{goalsFor}}–{{goalsAgainst}} gewonnen',
      drawn: 'Vorige keer: {{goalsFor}}–{{goalsAgainst}} gelijk',
      lost: 'Vorige keer: {{goalsFor}}–{{goalsAgainst}} verloren',
    },
  },
});
