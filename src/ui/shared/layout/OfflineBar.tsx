import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { usePendingAnswers } from '../attendance/useAttendance';
import { Icon, Inline, Typography } from '../components';
import { joinDetails } from '../i18n';
import { useIsOnline } from '../runtime';
import { defineThemedStyles, spacing } from '../theme';

export function OfflineBar({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pendingCount = usePendingAnswers().length;
  if (useIsOnline()) return null;
  return (
    <Inline accessible role="status" aria-live="polite" style={[styles.bar, style]}>
      <Icon name="cloud-off-outline" size={18} color="duty" />
      <Typography variant="caption" weight="semiBold" color="duty" style={styles.text}>
        {joinDetails(
          t('common.offline'),
          pendingCount > 0 && t('attendance.pendingCount', { count: pendingCount }),
        )}
      </Typography>
    </Inline>
  );
}

const useStyles = defineThemedStyles(palette => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: palette.dutySoft,
  },
  text: { flex: 1 },
}));
