import { defineTexts } from '../defineTexts';

export const eventTexts = defineTexts({
  en: {
    new: 'New team event',
    edit: 'Edit event',
    team: 'Team',
    title: 'Title',
    titlePlaceholder: 'Team dinner, weekend away, …',
    start: 'Start',
    end: 'End',
    locations: 'Locations',
    inviteParents: 'Invite parents',
    inviteParentsHint: 'Parents then answer for themselves too.',
    locationsTitle_one: 'Location',
    locationsTitle_other: 'Locations',
    description: 'Description (optional)',
    descriptionPlaceholder: 'What is the plan, and what should people bring?',
    notify: {
      title: 'Save and notify the team?',
      confirm: 'Save and notify',
      created: "The team and the players' parents get one notification.",
      changed: "The team and the players' parents are told what changed. Their answers stay.",
      moved:
        "The team and the players' parents are told about the new day, and asked to answer again.",
    },
  },
  nl: {
    new: 'Nieuwe activiteit',
    edit: 'Activiteit bewerken',
    team: 'Team',
    title: 'Titel',
    titlePlaceholder: 'Teametentje, teamweekend, …',
    start: 'Begin',
    end: 'Einde',
    locations: 'Locaties',
    inviteParents: 'Ouders uitnodigen',
    inviteParentsHint: 'Ouders geven dan ook door of ze zelf komen.',
    locationsTitle_one: 'Locatie',
    locationsTitle_other: 'Locaties',
    description: 'Omschrijving (optioneel)',
    descriptionPlaceholder: 'Wat is het plan, en wat moet iedereen meenemen?',
    notify: {
      title: 'Opslaan en het team inlichten?',
      confirm: 'Opslaan en melden',
      created: 'Het team en de ouders van de spelers krijgen één melding.',
      changed:
        'Het team en de ouders van de spelers horen wat er is gewijzigd. Hun antwoorden blijven staan.',
      moved:
        'Het team en de ouders van de spelers krijgen de nieuwe dag door, met de vraag om opnieuw te reageren.',
    },
  },
});
