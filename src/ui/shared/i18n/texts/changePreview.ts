import { defineTexts } from '../defineTexts';

export const changePreviewTexts = defineTexts({
  en: {
    removedEmails_one:
      '{{names}} is signed out and loses their e-mail address, because the parent uses it or entered it. Enter a new address to let them sign in again.',
    removedEmails_other:
      '{{names}} are signed out and lose their e-mail addresses, because the parent uses them or entered them. Enter new addresses to let them sign in again.',
    endedDuties_one: 'This upcoming duty ends:',
    endedDuties_other: 'These {{count}} upcoming duties end:',
    roles: { referee: 'Referee', trainer: 'Trainer', substitute: 'Substitute' },
    more: 'and {{count}} more',
    finalName: 'and {{name}}',
    notified_one: '{{names}} gets a notification.',
    notified_other: '{{names}} get a notification.',
    changeRolesTitle: 'Change the roles of {{name}}?',
    moveLocationTitle: 'Move {{name}} and its upcoming activities?',
  },
  nl: {
    removedEmails_one:
      '{{names}} wordt uitgelogd en het e-mailadres vervalt, omdat de ouder het gebruikt of heeft ingevuld. Met een nieuw adres kan het kind weer inloggen.',
    removedEmails_other:
      '{{names}} worden uitgelogd en hun e-mailadressen vervallen, omdat de ouder die gebruikt of heeft ingevuld. Met een nieuw adres kunnen ze weer inloggen.',
    endedDuties_one: 'Deze komende taak vervalt:',
    endedDuties_other: 'Deze {{count}} komende taken vervallen:',
    roles: { referee: 'Scheidsrechter', trainer: 'Trainer', substitute: 'Invaller' },
    more: 'en nog {{count}}',
    finalName: 'en {{name}}',
    notified_one: '{{names}} krijgt een melding.',
    notified_other: '{{names}} krijgen een melding.',
    changeRolesTitle: 'De rollen van {{name}} wijzigen?',
    moveLocationTitle: '{{name}} en de komende activiteiten daar verplaatsen?',
  },
});
