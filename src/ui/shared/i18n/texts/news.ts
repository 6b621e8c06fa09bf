import { defineTexts } from '../defineTexts';

export const newsTexts = defineTexts({
  en: {},
  nl: {},
});
