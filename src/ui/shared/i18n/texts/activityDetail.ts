import { defineTexts } from '../defineTexts';

export const activityDetailTexts = defineTexts({
  en: {},
  nl: {},
});
