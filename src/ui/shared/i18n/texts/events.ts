import { defineTexts } from '../defineTexts';

export const eventTexts = defineTexts({
  en: {},
  nl: {},
});
