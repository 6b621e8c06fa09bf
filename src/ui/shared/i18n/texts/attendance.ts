import { defineTexts } from '../defineTexts';

export const attendanceTexts = defineTexts({
  en: {
    states: {
      unknown: 'Not answered',
      present: 'Present',
      absent: 'Absent',
    },
    counts: {
      present: '{{count}}\u00a0present',
      absent: '{{count}} absent',
      unknown: '{{count}} not answered',
    },
    changeHint: 'Changes the answer to {{state}}',
    pending: 'Waiting to send',
    pendingCount_one: '{{count}} answer will be sent later',
    pendingCount_other: '{{count}} answers will be sent later',
    rejected: "The answer for {{name}} wasn't saved. {{reason}}",
    superseded: 'Someone gave a newer answer for {{name}}, so that one stays.',
  },
  nl: {
    states: {
      unknown: 'Nog geen antwoord',
      present: 'Aanwezig',
      absent: 'Afwezig',
    },
    counts: {
      present: '{{count}}\u00a0aanwezig',
      absent: '{{count}} afwezig',
      unknown: '{{count}} zonder antwoord',
    },
    changeHint: 'Wijzigt het antwoord in {{state}}',
    pending: 'Wacht op verzending',
    pendingCount_one: '{{count}} antwoord wordt later verstuurd',
    pendingCount_other: '{{count}} antwoorden worden later verstuurd',
    rejected: 'Het antwoord voor {{name}} is niet opgeslagen. {{reason}}',
    superseded: 'Iemand gaf een nieuwer antwoord voor {{name}}. Dat blijft staan.',
  },
});
