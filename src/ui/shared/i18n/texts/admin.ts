import { defineTexts } from '../defineTexts';

export const adminTexts = defineTexts({
  en: {},
  nl: {},
});
