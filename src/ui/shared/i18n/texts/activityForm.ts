import { defineTexts } from '../defineTexts';

export const activityFormTexts = defineTexts({
  en: {
    team: 'Team',
    start: 'Start',
    end: 'End',
    locations: 'Locations',
    notify: {
      title: 'Save and notify the team?',
      parentsTitle: 'Save and notify the parents?',
      confirm: 'Save and notify',
      parentsInvited: "The players' parents are told that they are invited.",
      parentsUninvited: "The players' parents are told that they are no longer invited.",
      created: "The team and the players' parents get one notification.",
      changed: "The team and the players' parents are told what changed. Their answers stay.",
      moved:
        "The team and the players' parents are told about the new day. Only answers given for that day count.",
    },
  },
  nl: {
    team: 'Team',
    start: 'Begin',
    end: 'Einde',
    locations: 'Locaties',
    notify: {
      title: 'Opslaan en het team een melding sturen?',
      parentsTitle: 'Opslaan en de ouders een melding sturen?',
      confirm: 'Opslaan en melding sturen',
      parentsInvited: 'De ouders van de spelers horen dat ze zijn uitgenodigd.',
      parentsUninvited: 'De ouders van de spelers horen dat ze niet meer zijn uitgenodigd.',
      created: 'Het team en de ouders van de spelers krijgen één melding.',
      changed:
        'Het team en de ouders van de spelers horen wat er is gewijzigd. Hun antwoorden blijven staan.',
      moved:
        'Het team en de ouders van de spelers krijgen de nieuwe dag door. Alleen antwoorden voor die dag tellen.',
    },
  },
});
