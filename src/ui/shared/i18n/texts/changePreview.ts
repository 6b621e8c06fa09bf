import { defineTexts } from '../defineTexts';

export const changePreviewTexts = defineTexts({
  en: {
    endedDuties_one: 'This upcoming duty ends:',
    endedDuties_other: 'These {{count}} upcoming duties end:',
    roles: { referee: 'Referee', trainer: 'Trainer', substitute: 'Substitute' },
    more: 'and {{count}} more',
    notified_one: '{{names}} gets a notification.',
    notified_other: '{{names}} get a notification.',
    changeRolesTitle: 'Change the roles of {{name}}?',
    moveLocationTitle: 'Move {{name}} and its coming activities?',
  },
  nl: {
    endedDuties_one: 'Deze komende beurt vervalt:',
    endedDuties_other: 'Deze {{count}} komende beurten vervallen:',
    roles: { referee: 'Scheidsrechter', trainer: 'Trainer', substitute: 'Invaller' },
    more: 'en nog {{count}}',
    notified_one: '{{names}} krijgt een melding.',
    notified_other: '{{names}} krijgen een melding.',
    changeRolesTitle: 'De rollen van {{name}} wijzigen?',
    moveLocationTitle: '{{name}} en de komende activiteiten daar verplaatsen?',
  },
});
