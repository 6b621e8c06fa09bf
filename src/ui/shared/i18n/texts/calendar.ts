import { defineTexts } from '../defineTexts';

export const calendarTexts = defineTexts({
  en: {},
  nl: {},
});
