import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useLinkOpener } from '@ui/shared/feedback';
import { useLanguage } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';

/** Gives calendar sync the user's language, and alerts the user when calendar access is revoked. */
export function CalendarSyncTask(): null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { calendarSync } = useRuntime();
  const confirm = useConfirm();
  const { openAppSettings } = useLinkOpener();

  useEffect(
    () =>
      calendarSync.accessRevoked.subscribe(() =>
        confirm({
          title: t('calendar.accessRevoked'),
          message: t('calendar.noAccessHint'),
          confirmLabel: t('calendar.openSettings'),
          cancelLabel: t('calendar.notNow'),
          onConfirm: openAppSettings,
        }),
      ),
    [calendarSync, confirm, openAppSettings, t],
  );

  useEffect(() => calendarSync.setLanguage(language), [calendarSync, language]);

  return null;
}
