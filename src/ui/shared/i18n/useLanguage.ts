import { defineStoredValue } from '@data/storage/DeviceStorage';
import { languageSchema, type Language } from '@stickside/contract';

import { useServices, useStoredValue } from '../runtime';

/** The language selected under More. Null selects the device's language. */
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
  const [selectedLanguage] = useStoredValue(storedLanguage);
  return selectedLanguage ?? locale.getLanguageCodes().find(isLanguage) ?? 'en';
}
