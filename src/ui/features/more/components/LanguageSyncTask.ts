import { useEffect } from 'react';

import { useLanguage } from '@ui/shared/i18n';
import { useIsOnline, useOptionalSession } from '@ui/shared/runtime';

import { useUpdateLanguageMutation } from '../hooks/moreQueries';

/** Sends the app's language to the server, which writes e-mails in it. */
export function LanguageSyncTask(): null {
  const { mutate } = useUpdateLanguageMutation();
  const language = useLanguage();
  const serverLanguage = useOptionalSession()?.member?.language;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline || serverLanguage === undefined || serverLanguage === language) return;
    mutate({ body: { language } });
  }, [mutate, isOnline, language, serverLanguage]);
  return null;
}
