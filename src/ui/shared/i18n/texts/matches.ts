import { defineTexts } from '../defineTexts';

export const matchTexts = defineTexts({
  en: {},
  nl: {},
});
