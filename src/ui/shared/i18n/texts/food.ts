import { defineTexts } from '../defineTexts';

export const foodTexts = defineTexts({
  en: {},
  nl: {},
});
