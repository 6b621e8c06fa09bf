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
    waiting: 'Waiting to send',
    sentLater_one: '{{count}} answer will be sent later',
    sentLater_other: '{{count}} answers will be sent later',
    refused: "The answer for {{name}} wasn't saved. {{reason}}",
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
    waiting: 'Wacht op verzending',
    sentLater_one: '{{count}} antwoord wordt later verstuurd',
    sentLater_other: '{{count}} antwoorden worden later verstuurd',
    refused: 'Het antwoord voor {{name}} is niet opgeslagen. {{reason}}',
    superseded: 'Iemand gaf een nieuwer antwoord voor {{name}}. Dat blijft staan.',
  },
});
