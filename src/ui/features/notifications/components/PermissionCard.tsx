import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, Inline, Stack, Typography } from '@ui/shared/components';
import { defineThemedStyles } from '@ui/shared/theme';

import { usePushPermission } from '../hooks/usePushPermission';

/** Rendered only while `permission` is `undetermined` or `denied`. */
export function PermissionCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Card isPadded style={styles.card}>
      <Stack>
        <Inline>
          <Icon name="bell-off-outline" color="duty" />
          <Typography variant="subheading" color="duty" style={styles.title}>
            {t('notifications.blocked')}
          </Typography>
        </Inline>
        <Typography>
          {t(isDenied ? 'notifications.deniedHint' : 'notifications.undeterminedHint')}
        </Typography>
        <Button
          variant="surface"
          label={t(isDenied ? 'notifications.openSettings' : 'notifications.allow')}
          onPress={requestPermission}
        />
      </Stack>
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  card: { borderColor: palette.dutySoft, backgroundColor: palette.dutySoft },
  title: { flex: 1 },
}));
