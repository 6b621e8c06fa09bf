import { defineTexts } from '../defineTexts';

export const trainingTexts = defineTexts({
  en: {},
  nl: {},
});
