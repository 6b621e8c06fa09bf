import { defineTexts } from '../defineTexts';

export const messageTexts = defineTexts({
  en: {},
  nl: {},
});
