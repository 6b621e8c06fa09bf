import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, Inline, Stack, Typography } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

export function CalendarAccessNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calendarSync } = useRuntime();
  const { openAppSettings } = useLinkOpener();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('calendar.noAccess'));
  }, [t]);
  return (
    <Stack gap="xs" role="alert" style={styles.notice}>
      <Typography weight="semiBold" color="duty">
        {t('calendar.noAccess')}
      </Typography>
      <Typography variant="caption">{t('calendar.noAccessHint')}</Typography>
      <Inline wraps>
        <Button size="small" label={t('calendar.openSettings')} onPress={openAppSettings} />
        <Button
          size="small"
          variant="surface"
          label={t('calendar.notNow')}
          onPress={() => calendarSync.clearLastResult()}
        />
      </Inline>
    </Stack>
  );
}

const useStyles = defineThemedStyles(palette => ({
  notice: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.dutySoft,
  },
}));
