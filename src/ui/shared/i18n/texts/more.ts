import { defineTexts } from '../defineTexts';

export const moreTexts = defineTexts({
  en: {
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You need a new code by e-mail to sign in again.',
    signOutUnsent_one:
      "{{count}} answer hasn't been sent yet. It waits on this phone until you sign in again.",
    signOutUnsent_other:
      "{{count}} answers haven't been sent yet. They wait on this phone until you sign in again.",
  },
  nl: {
    signOut: 'Uitloggen',
    signOutTitle: 'Uitloggen?',
    signOutMessage: 'Om weer in te loggen heb je een nieuwe code per e-mail nodig.',
    signOutUnsent_one:
      '{{count}} antwoord is nog niet verstuurd. Het blijft op deze telefoon tot je weer inlogt.',
    signOutUnsent_other:
      '{{count}} antwoorden zijn nog niet verstuurd. Ze blijven op deze telefoon tot je weer inlogt.',
  },
});
