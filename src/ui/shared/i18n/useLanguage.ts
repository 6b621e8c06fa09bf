import { defineStoredValue } from '@data/storage/DeviceStorage';
import { languageSchema, type Language } from '@stickside/contract';

import { useServices, useStoredValue } from '../runtime';

/** The language chosen under More. Null follows the device. */
export const storedLanguage = defineStoredValue({
  key: 'language',
  schema: languageSchema.nullable(),
  defaultValue: null,
});

function isLanguage(code: string): code is Language {
  return languageSchema.safeParse(code).success;
}

export function useLanguage(): Language {
  const { locale } = useServices();
  const [chosenLanguage] = useStoredValue(storedLanguage);
  return chosenLanguage ?? locale.getLanguageCodes().find(isLanguage) ?? 'en';
}
