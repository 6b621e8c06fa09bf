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
    dismissRejected: 'Dismiss',
    rejected: "{{activity}}: the answer for {{name}} wasn't saved. {{reason}}",
    rejectedCount_one: "{{count}} answer wasn't saved",
    rejectedCount_other: "{{count}} answers weren't saved",
    rejectedSeveral: "{{count}} answers weren't saved. They are listed on Home.",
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
    dismissRejected: 'Melding sluiten',
    rejected: '{{activity}}: het antwoord voor {{name}} is niet opgeslagen. {{reason}}',
    rejectedCount_one: '{{count}} antwoord is niet opgeslagen',
    rejectedCount_other: '{{count}} antwoorden zijn niet opgeslagen',
    rejectedSeveral: '{{count}} antwoorden zijn niet opgeslagen. Op Home zie je welke.',
    superseded: 'Iemand gaf een nieuwer antwoord voor {{name}}. Dat blijft staan.',
  },
});
