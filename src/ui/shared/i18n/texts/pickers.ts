import { defineTexts } from '../defineTexts';

export const pickerTexts = defineTexts({
  en: {},
  nl: {},
});
