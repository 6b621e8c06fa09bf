import { defineTexts } from '../defineTexts';

export const fileTexts = defineTexts({
  en: {},
  nl: {},
});
