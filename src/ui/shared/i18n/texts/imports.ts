import { defineTexts } from '../defineTexts';

export const importTexts = defineTexts({
  en: {},
  nl: {},
});
