import { useEffect } from 'react';

import { useLanguage } from '@ui/shared/i18n';
import { useIsOnline, useOptionalSession, useRuntime } from '@ui/shared/runtime';

/** Sends the app's language to the server, which writes e-mails and notifications in it. */
export function LanguageSyncTask(): null {
  const { api, session } = useRuntime();
  const language = useLanguage();
  const serverLanguage = useOptionalSession()?.member?.language;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline || serverLanguage === undefined || serverLanguage === language) return;
    api.request('updateMe', { body: { language } }).then(
      member => session.refresh({ member }),
      // The request is repeated after the next reconnection or launch.
      () => undefined,
    );
  }, [api, session, isOnline, language, serverLanguage]);
  return null;
}
