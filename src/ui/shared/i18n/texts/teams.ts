import { defineTexts } from '../defineTexts';

export const teamTexts = defineTexts({
  en: {
    outcomes: { won: 'Won', drawn: 'Drawn', lost: 'Lost' },
    practice: 'Practice',
    noScore: 'No score yet',
  },
  nl: {
    outcomes: { won: 'Winst', drawn: 'Gelijk', lost: 'Verlies' },
    practice: 'Oefen',
    noScore: 'Nog geen uitslag',
  },
});
