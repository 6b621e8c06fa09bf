import type { Language } from '../core/fields';

const english = {
  cancelled: 'Cancelled',
  training: 'Training',
  practiceMatch: 'Practice match',
  timeUnknown: 'Time to be announced',
  you: 'You',
  youReferee: 'You referee',
  formatReferee: (name: string): string => `${name} referees`,
  formatMeeting: (time: string): string => `Meet ${time}`,
  formatNamedMeeting: (names: string, time: string): string => `${names}: meet ${time}`,
};

export const entryLabels: Record<Language, typeof english> = {
  en: english,
  nl: {
    cancelled: 'Afgelast',
    training: 'Training',
    practiceMatch: 'Oefenwedstrijd',
    timeUnknown: 'Tijd volgt nog',
    you: 'Jij',
    youReferee: 'Jij fluit',
    formatReferee: name => `${name} fluit`,
    formatMeeting: time => `Verzamelen ${time}`,
    formatNamedMeeting: (names, time) => `${names}: verzamelen ${time}`,
  },
};
