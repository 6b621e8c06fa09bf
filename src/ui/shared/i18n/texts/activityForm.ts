import { defineTexts } from '../defineTexts';

export const activityFormTexts = defineTexts({
  en: {
    team: 'Team',
    start: 'Start',
    end: 'End',
    locations: 'Locations',
    notify: {
      title: 'Save and notify the team?',
      confirm: 'Save and notify',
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
      confirm: 'Opslaan en melding sturen',
      created: 'Het team en de ouders van de spelers krijgen één melding.',
      changed:
        'Het team en de ouders van de spelers horen wat er is gewijzigd. Hun antwoorden blijven staan.',
      moved:
        'Het team en de ouders van de spelers krijgen de nieuwe dag door. Alleen antwoorden voor die dag tellen.',
    },
  },
});
