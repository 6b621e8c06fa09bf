import { defineTexts } from '../defineTexts';

export const moreTexts = defineTexts({
  en: {
    guestAt: 'Guest at {{clubName}}',
    guestHint: 'Are you a member? Sign in for your own agenda, attendance and calendar sync.',
    yourHockey: 'Your hockey',
    favouriteTeams: 'Favourite teams',
    pot: 'Pot',
    notifications: 'Notifications',
    nationalNews: 'National news',
    messages: 'Messages',
    hours: 'Hours registration',
    food: 'Food ordering',
    admin: 'Admin',
    app: 'App',
    language: 'Language',
    deviceLanguage: 'Same as this phone',
    licences: {
      title: 'Licences',
      notice:
        'Stickside receives notifications with the library {{name}}. The library and its use are covered by the GNU Lesser General Public License, version 2.1.',
      openLicence: 'Read the licence',
      openSource: 'View the source code',
    },
    leaveGuestMode: 'Leave guest mode',
    leaveGuestModeHint: 'Start again, or choose another club',
    version: 'Stickside version {{version}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You need a new code by e-mail to sign in again.',
    signOutUnsent_one:
      "{{count}} answer hasn't been sent yet. It is sent once this phone has the app open with a connection.",
    signOutUnsent_other:
      "{{count}} answers haven't been sent yet. They are sent once this phone has the app open with a connection.",
  },
  nl: {
    guestAt: 'Te gast bij {{clubName}}',
    guestHint: 'Ben je lid? Log in voor je eigen agenda, aanwezigheid en agendakoppeling.',
    yourHockey: 'Jouw hockey',
    favouriteTeams: 'Favoriete teams',
    pot: 'Pot',
    notifications: 'Meldingen',
    nationalNews: 'Landelijk nieuws',
    messages: 'Berichten',
    hours: 'Urenregistratie',
    food: 'Eten bestellen',
    admin: 'Beheer',
    app: 'App',
    language: 'Taal',
    deviceLanguage: 'Zelfde als deze telefoon',
    licences: {
      title: 'Licenties',
      notice:
        'Stickside ontvangt meldingen met de bibliotheek {{name}}. De bibliotheek en het gebruik ervan vallen onder de GNU Lesser General Public License, versie 2.1.',
      openLicence: 'Licentie lezen',
      openSource: 'Broncode bekijken',
    },
    leaveGuestMode: 'Stoppen als gast',
    leaveGuestModeHint: 'Begin opnieuw of kies een andere club',
    version: 'Stickside versie {{version}}',
    signOut: 'Uitloggen',
    signOutTitle: 'Uitloggen?',
    signOutMessage: 'Om weer in te loggen heb je een nieuwe code per e-mail nodig.',
    signOutUnsent_one:
      '{{count}} antwoord is nog niet verstuurd. Dat gebeurt zodra de app op deze telefoon open is en verbinding heeft.',
    signOutUnsent_other:
      '{{count}} antwoorden zijn nog niet verstuurd. Dat gebeurt zodra de app op deze telefoon open is en verbinding heeft.',
  },
});
