import { defineTexts } from '../defineTexts';

export const invitationTexts = defineTexts({
  en: {
    filter: 'Which members',
    filters: { all: 'All', notOnApp: 'Not on the app', noEmail: 'No e-mail' },
    empty: {
      notOnApp: {
        title: 'Everyone is on the app',
        message: 'Every member has signed in, or has a parent who has.',
      },
      noEmail: {
        title: 'Everyone can be reached',
        message: 'Every member has an e-mail address, or a parent with one.',
      },
    },
    onAppShare: 'use the app, or have a parent who does',
    noEmailListHint: 'To invite these members, add their e-mail address or a parent.',
    notOnApp: 'Not on the app yet',
    notInvited: 'Not invited yet',
    noEmailHint: 'To invite them, add an e-mail address or a parent.',
    invitedTag: 'Invited {{date}}',
    invitedOn: 'Invited on {{date}}',
    invitedRecently: 'Invited on {{date}}. You can invite them again after a week.',
    invite: 'Invite',
    inviteAll_one: 'Invite {{count}} member',
    inviteAll_other: 'Invite {{count}} members',
    inviteTitle: 'Invite {{name}}?',
    inviteMessage:
      'They, or their parents, get an e-mail from the club on how to install the app and sign in. An address gets at most one a week.',
    noStoreLink:
      'The e-mail has no download link yet. Ask whoever runs your server to add the store links.',
    invited_one: '{{count}} member invited. The e-mail is on its way.',
    invited_other: '{{count}} members invited. The e-mails go out a few at a time.',
    nobodyInvited: 'There was nobody left to invite',
  },
  nl: {
    filter: 'Welke leden',
    filters: { all: 'Alle', notOnApp: 'Niet in de app', noEmail: 'Geen e-mail' },
    empty: {
      notOnApp: {
        title: 'Iedereen zit in de app',
        message: 'Elk lid heeft al eens ingelogd, of heeft een ouder die dat deed.',
      },
      noEmail: {
        title: 'Iedereen is bereikbaar',
        message: 'Elk lid heeft een e-mailadres, of een ouder die er een heeft.',
      },
    },
    onAppShare: 'gebruikt de app, of heeft een ouder die dat doet',
    noEmailListHint: 'Voeg een e-mailadres of een ouder toe om deze leden uit te nodigen.',
    notOnApp: 'Nog niet in de app',
    notInvited: 'Nog niet uitgenodigd',
    noEmailHint: 'Voeg een e-mailadres of een ouder toe om dit lid uit te nodigen.',
    invitedTag: 'Gemaild {{date}}',
    invitedOn: 'Uitgenodigd op {{date}}',
    invitedRecently: 'Uitgenodigd op {{date}}. Na een week kan dat opnieuw.',
    invite: 'Uitnodigen',
    inviteAll_one: '{{count}} lid uitnodigen',
    inviteAll_other: '{{count}} leden uitnodigen',
    inviteTitle: '{{name}} uitnodigen?',
    inviteMessage:
      'Leden, of hun ouders, krijgen een e-mail van de club over het installeren van de app en het inloggen. Een adres krijgt er hooguit één per week.',
    noStoreLink:
      'In de e-mail staat nog geen downloadlink. Vraag de beheerder van jullie server om de links naar de appwinkels toe te voegen.',
    invited_one: '{{count}} lid uitgenodigd. De e-mail is onderweg.',
    invited_other: '{{count}} leden uitgenodigd. De e-mails worden gespreid verstuurd.',
    nobodyInvited: 'Er was niemand meer om uit te nodigen',
  },
});
