import { defineTexts } from '../defineTexts';

export const potTexts = defineTexts({
  en: {},
  nl: {},
});
