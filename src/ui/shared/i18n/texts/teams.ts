import { defineTexts } from '../defineTexts';

export const teamTexts = defineTexts({
  en: {},
  nl: {},
});
