import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { usePendingAnswers } from '@ui/shared/attendance/useAttendance';
import {
  Button,
  Caption,
  Card,
  Icon,
  IconTile,
  Inline,
  Stack,
  Typography,
} from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { Screen } from '@ui/shared/layout';
import { useRuntime } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

import { useCheckVersionMutation } from '../hooks/versionQueries';

function StoredDataCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pendingCount = usePendingAnswers().length;
  return (
    <Card isPadded>
      <Inline gap="md">
        <IconTile icon="check" />
        <Stack gap="xs" style={styles.cardText}>
          <Typography weight="medium">{t('appUpdate.dataKept')}</Typography>
          {pendingCount > 0 && (
            <Caption>{t('appUpdate.pendingCount', { count: pendingCount })}</Caption>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

/** Covers the other screens while the server refuses the app's version. */
export function AppUpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { services, versionCheck } = useRuntime();
  const { isUpdateRequired, storeUrl } = useStore(versionCheck.store);
  const { openUrl } = useLinkOpener();
  const checkMutation = useCheckVersionMutation();
  const storeName = t(`appUpdate.storeNames.${services.push.platform}`);
  // Ignores Android's back button.
  usePreventRemove(isUpdateRequired, () => undefined);
  return (
    <Screen
      footer={
        <>
          {storeUrl !== undefined && (
            <Button
              label={t('appUpdate.openStore', { storeName })}
              onPress={() => openUrl(storeUrl)}
            />
          )}
          <Button
            variant="soft"
            label={t('common.retry')}
            isLoading={checkMutation.isPending}
            onPress={() => checkMutation.mutate()}
          />
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: top }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.icon}>
          <Icon name="cellphone-arrow-down" size={40} color="onHero" />
        </View>
        <Stack>
          <Typography role="heading" variant="title" align="center">
            {t('appUpdate.title')}
          </Typography>
          <Typography color="textMuted" align="center">
            {t('appUpdate.message', { version: services.appVersion, storeName })}
          </Typography>
        </Stack>
        <StoredDataCard />
      </ScrollView>
    </Screen>
  );
}

const useStyles = defineThemedStyles(palette => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  icon: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: palette.hero,
  },
  cardText: { flex: 1 },
}));
