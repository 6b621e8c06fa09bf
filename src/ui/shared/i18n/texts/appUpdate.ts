import { defineTexts } from '../defineTexts';

export const appUpdateTexts = defineTexts({
  en: {
    title: 'Update Stickside',
    message:
      'Version {{version}} is too old to continue. Install the latest version from {{storeName}}.',
    storeNames: { ios: 'the App\u00a0Store', android: 'Google\u00a0Play' },
    dataKept: 'Your answers, favourites and settings stay as they are.',
    pendingCount_one: '{{count}} answer will be sent after the update.',
    pendingCount_other: '{{count}} answers will be sent after the update.',
    openStore: 'Open {{storeName}}',
  },
  nl: {
    title: 'Werk Stickside bij',
    message:
      'Versie {{version}} is te oud om verder te gaan. Installeer de nieuwste versie via {{storeName}}.',
    storeNames: { ios: 'de App\u00a0Store', android: 'Google\u00a0Play' },
    dataKept: 'Je antwoorden, favorieten en instellingen blijven bewaard.',
    pendingCount_one: '{{count}} antwoord wordt na het bijwerken verstuurd.',
    pendingCount_other: '{{count}} antwoorden worden na het bijwerken verstuurd.',
    openStore: 'Naar {{storeName}} gaan',
  },
});
