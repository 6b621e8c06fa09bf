import { defineTexts } from '../defineTexts';

export const activityTexts = defineTexts({
  en: {
    types: {
      match: 'Match',
      training: 'Training',
      event: 'Team event',
    },
    cancelled: 'Cancelled',
    finalScore: 'Final score {{scoreHome}}–{{scoreAway}}',
    meetTime: 'Meet {{time}}',
    practiceMatch: 'Practice match',
    timeUnknown: 'Time to be announced',
    until: 'until {{end}}',
    task: '{{name}}: {{title}}',
    youReferee: 'You referee',
    childReferees: '{{name}} referees',
    outcomes: { won: 'Won', drawn: 'Drawn', lost: 'Lost' },
    practice: 'Practice',
    noScore: 'No score yet',
  },
  nl: {
    types: {
      match: 'Wedstrijd',
      training: 'Training',
      event: 'Teamactiviteit',
    },
    cancelled: 'Afgelast',
    finalScore: 'Uitslag {{scoreHome}}–{{scoreAway}}',
    meetTime: 'Verzamelen {{time}}',
    practiceMatch: 'Oefenwedstrijd',
    timeUnknown: 'Tijd volgt nog',
    until: 'tot {{end}}',
    task: '{{name}}: {{title}}',
    youReferee: 'Jij fluit',
    childReferees: '{{name}} fluit',
    outcomes: { won: 'Winst', drawn: 'Gelijk', lost: 'Verlies' },
    practice: 'Oefenduel',
    noScore: 'Nog geen uitslag',
  },
});
