import { defineTexts } from '../defineTexts';

export const standingsTexts = defineTexts({
  en: {},
  nl: {},
});
