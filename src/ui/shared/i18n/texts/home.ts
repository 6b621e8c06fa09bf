import { defineTexts } from '../defineTexts';

export const homeTexts = defineTexts({
  en: {
    title: 'Your agenda',
    empty: 'No activities in the next weeks',
    emptyHint: 'Matches, trainings and team events appear here as soon as they are planned.',
    task: '{{name}}: {{title}}',
    youReferee: 'You referee',
    childReferees: '{{name}} referees',
  },
  nl: {
    title: 'Jouw agenda',
    empty: 'Geen activiteiten in de komende weken',
    emptyHint:
      'Wedstrijden, trainingen en teamactiviteiten verschijnen hier zodra ze gepland zijn.',
    task: '{{name}}: {{title}}',
    youReferee: 'Jij fluit',
    childReferees: '{{name}} fluit',
  },
});
