import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkOpener, useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

import { describeAgendaItem } from '../describeAgendaItem';

/** Gives calendar sync the user's language, and tells the user when it switches itself off. */
export function CalendarSyncTask(): null {
  const { t } = useTranslation();
  const { calendarSync } = useRuntime();
  const { showToast } = useToast();
  const { openAppSettings } = useLinkOpener();

  useEffect(
    () =>
      calendarSync.accessWithdrawn.subscribe(() =>
        showToast({
          kind: 'error',
          message: t('calendar.accessWithdrawn'),
          action: { label: t('calendar.openSettings'), onPress: openAppSettings },
        }),
      ),
    [calendarSync, showToast, openAppSettings, t],
  );

  useEffect(() => {
    calendarSync.setItemDescriber((item, member) => describeAgendaItem(item, { t, member }));
  }, [calendarSync, t]);

  return null;
}
