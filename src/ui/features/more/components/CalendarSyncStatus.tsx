import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLocalDate } from '@domain/dates';
import { Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { useNow, useRuntime } from '@ui/shared/runtime';

const justNowDurationMs = 60_000;

/** The progress or the last result of calendar sync, while it is switched on. */
export function CalendarSyncStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const now = useNow();
  const { calendarSync } = useRuntime();
  const lastResult = useStore(calendarSync.store, state => state.lastResult);
  const isRunning = useStore(calendarSync.progressStore, state => state.isRunning);
  const status = lastResult?.status;
  const hasFailed = !isRunning && (status === 'failed' || status === 'noSource');

  function formatSyncTime(syncedAt: string): string {
    if (now.getTime() - Date.parse(syncedAt) < justNowDurationMs) return t('calendar.justNow');
    return getLocalDate(syncedAt) === getLocalDate(now)
      ? t('calendar.atTime', { time: formatTime(syncedAt) })
      : t('calendar.onDate', { date: formatDate(syncedAt) });
  }

  function getStatusText(): string {
    if (isRunning) return t('calendar.running');
    if (hasFailed) return t(`calendar.${status}`);
    if (lastResult?.status !== 'synced') return t('calendar.pending');
    return t('calendar.synced', {
      count: lastResult.itemCount,
      when: formatSyncTime(lastResult.syncedAt),
    });
  }

  return (
    <Typography variant="caption" color={hasFailed ? 'absent' : 'textMuted'}>
      {getStatusText()}
    </Typography>
  );
}
