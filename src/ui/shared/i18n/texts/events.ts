import { defineTexts } from '../defineTexts';

export const eventTexts = defineTexts({
  en: {
    new: 'New team event',
    edit: 'Edit event',
    title: 'Title',
    titlePlaceholder: 'Team dinner, weekend away, …',
    inviteParents: 'Invite parents',
    inviteParentsHint: 'Parents then answer for themselves too.',
    locationsTitle_one: 'Location',
    locationsTitle_other: 'Locations',
    description: 'Description (optional)',
    descriptionPlaceholder: 'What is the plan, and what should people bring?',
  },
  nl: {
    new: 'Nieuwe teamactiviteit',
    edit: 'Teamactiviteit bewerken',
    title: 'Titel',
    titlePlaceholder: 'Teametentje, teamweekend, …',
    inviteParents: 'Ouders uitnodigen',
    inviteParentsHint: 'Ouders geven dan ook door of ze zelf komen.',
    locationsTitle_one: 'Locatie',
    locationsTitle_other: 'Locaties',
    description: 'Omschrijving (optioneel)',
    descriptionPlaceholder: 'Wat is het plan, en wat moet iedereen meenemen?',
  },
});
