import { defineTexts } from '../defineTexts';

export const welcomeTexts = defineTexts({
  en: {
    appName: 'Stickside',
    tagline: 'Matches, trainings and duties for your whole family, in one agenda.',
    continueAsGuest: 'Continue as guest',
    pickClub: 'Pick your club',
    noClubs: 'No clubs yet',
    noClubsHint: 'Come back once your club has been set up.',
  },
  nl: {
    appName: 'Stickside',
    tagline: 'Wedstrijden, trainingen en taken van je hele gezin in één agenda.',
    continueAsGuest: 'Doorgaan als gast',
    pickClub: 'Kies je club',
    noClubs: 'Nog geen clubs',
    noClubsHint: 'Kom terug zodra je club is aangemaakt.',
  },
});
