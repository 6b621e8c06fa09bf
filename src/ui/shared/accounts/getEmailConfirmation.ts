import type { TFunction } from 'i18next';

import type { MemberProfile } from '@stickside/contract';

import type { ConfirmationOptions } from '../feedback';

/**
 * Returns the dialog to show before a form saves `values` for another `member`, or undefined when
 * that ends no session and erases no phone number. An empty field keeps a hidden value.
 */
export function getEmailConfirmation(
  t: TFunction,
  { name, email, contactHidden }: Pick<MemberProfile, 'name' | 'email' | 'contactHidden'>,
  values: Pick<MemberProfile, 'email' | 'phone'>,
): ConfirmationOptions | undefined {
  const isReplaced = contactHidden ? values.email : email && values.email !== email;
  if (!isReplaced) return undefined;
  const paragraphs = [t('profile.replaceEmailMessage', { name })];
  if (contactHidden && !values.phone) paragraphs.push(t('profile.hiddenPhoneErased'));
  return {
    title: t('profile.replaceEmailTitle'),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('profile.replaceEmail'),
    isDestructive: true,
  };
}
