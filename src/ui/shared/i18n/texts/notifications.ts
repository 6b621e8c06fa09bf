import { defineTexts } from '../defineTexts';

export const notificationTexts = defineTexts({
  en: {},
  nl: {},
});
