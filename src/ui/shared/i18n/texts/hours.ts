import { defineTexts } from '../defineTexts';

export const hoursTexts = defineTexts({
  en: {},
  nl: {},
});
