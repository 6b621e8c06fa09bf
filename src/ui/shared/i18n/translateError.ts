import type { TFunction } from 'i18next';

import { ApiError } from '@data/api/ApiError';

import { validationTexts } from './texts/validation';

export function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.internal');
  return t(`errors.${error.code}`, { limit: error.details.limit });
}

function isValidationKey(key: string): key is keyof typeof validationTexts.en {
  return key in validationTexts.en;
}

/** Translates a field's validation code, such as `tooLong:120`. */
export function translateValidationCode(t: TFunction, validationCode: string): string {
  const [key = '', limit] = validationCode.split(':');
  return t(`validation.${isValidationKey(key) ? key : 'invalid'}`, { limit });
}
