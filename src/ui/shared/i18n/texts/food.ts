import { defineTexts } from '../defineTexts';

export const foodTexts = defineTexts({
  en: {
    title: 'Food ordering',
    page: 'Ordering page',
    openInBrowser: 'Open in your browser',
    video: 'Video from your club',
    showVideo: 'Show video',
    hideVideo: 'Hide video',
    videoFailed: "The video didn't load.",
    notConfigured: "Ordering isn't open yet",
    notConfiguredHint: 'Ask a club admin to add the ordering page.',
    notConfiguredAdminHint: "Add the link to the ordering page in the club's settings.",
    openSettings: 'Open club settings',
  },
  nl: {
    title: 'Eten bestellen',
    page: 'Bestelpagina',
    openInBrowser: 'Openen in je browser',
    video: 'Video van je club',
    showVideo: 'Video tonen',
    hideVideo: 'Video verbergen',
    videoFailed: 'De video is niet geladen.',
    notConfigured: 'Bestellen kan nog niet',
    notConfiguredHint: 'Vraag een beheerder om de bestelpagina toe te voegen.',
    notConfiguredAdminHint: 'Zet de link naar de bestelpagina in de instellingen van de club.',
    openSettings: 'Clubinstellingen openen',
  },
});
