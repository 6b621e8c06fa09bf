import { createInstance, type i18n } from 'i18next';

import type { Language } from '@stickside/contract';

import { resources } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // The resources are bundled, so this completes synchronously.
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
