import { defineTexts } from '../defineTexts';

export const sponsorTexts = defineTexts({
  en: {},
  nl: {},
});
