import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { agendaDayCount } from '@stickside/contract';
import { ToggleRow } from '@ui/shared/components';
import { useRuntime } from '@ui/shared/runtime';

import { CalendarAccessNotice } from './CalendarAccessNotice';
import { CalendarSyncStatus } from './CalendarSyncStatus';

export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation();
  const { calendarSync } = useRuntime();
  const isEnabled = useStore(calendarSync.store, state => state.enabled);
  const lastStatus = useStore(calendarSync.store, state => state.lastResult?.status);
  // Keeps the switch on while the system's permission prompt is open.
  const [isRequestingAccess, setIsRequestingAccess] = useState(false);

  function setEnabled(isOn: boolean): void {
    if (!isOn) {
      calendarSync.disable();
      return;
    }
    setIsRequestingAccess(true);
    void calendarSync.enable().finally(() => setIsRequestingAccess(false));
  }

  return (
    <>
      <ToggleRow
        icon="calendar-sync-outline"
        label={t('calendar.title')}
        subtitle={
          isEnabled ? <CalendarSyncStatus /> : t('calendar.hint', { dayCount: agendaDayCount })
        }
        isOn={isEnabled || isRequestingAccess}
        onChange={setEnabled}
      />
      {lastStatus === 'accessDenied' && <CalendarAccessNotice />}
    </>
  );
}
