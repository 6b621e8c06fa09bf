import { defineTexts } from '../defineTexts';

export const clubTexts = defineTexts({
  en: {},
  nl: {},
});
