import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityDetail } from '@stickside/contract';

import { Button, ListRow, Typography } from '../../components';
import { defineThemedStyles, radii } from '../../theme';
import { useActivityActions } from './useActivityActions';

export function CancelledBanner({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirmRestore, isRestoring } = useActivityActions(activity);
  const { cancelReason, canCancel } = activity;
  return (
    <View role="alert" style={styles.banner}>
      <ListRow
        icon="cancel"
        isDestructive
        title={
          <Typography variant="subheading" color="absent">
            {t('activities.cancelled')}
          </Typography>
        }
        subtitle={cancelReason ? <Typography variant="caption">{cancelReason}</Typography> : null}
        action={
          canCancel && (
            <Button
              variant="surface"
              size="small"
              icon="restore"
              label={t('activityDetail.restore')}
              isLoading={isRestoring}
              onPress={confirmRestore}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  banner: { borderRadius: radii.card, backgroundColor: palette.absentSoft },
}));
