import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityDetail } from '@stickside/contract';

import { Button } from '../../components';
import { useConfirm, useToast } from '../../feedback';
import { touchTargetSize } from '../../theme';
import { useSendReminderMutation } from '../activityQueries';

export function RemindButton({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const reminderMutation = useSendReminderMutation(activity.itemType, remindedCount =>
    showToast({ message: t('activityDetail.reminded', { count: remindedCount }) }),
  );
  const { itemType, itemId, team, canRemind, attendanceCounts } = activity;
  const count = attendanceCounts?.unknown ?? 0;
  if (!canRemind) return null;
  // The spacer keeps the list in position when the last person is answered for.
  if (count === 0) return <View style={{ height: touchTargetSize }} />;
  return (
    <Button
      variant="soft"
      size="small"
      icon="bell-outline"
      label={t('activityDetail.remind', { count })}
      isLoading={reminderMutation.isPending}
      onPress={() =>
        confirm({
          title: t('activityDetail.remindTitle', { count }),
          message: t('activityDetail.remindMessage'),
          confirmLabel: t('activityDetail.sendReminder'),
          onConfirm: () =>
            reminderMutation.mutate({ body: { itemType, itemId, teamId: team?.id } }),
        })
      }
    />
  );
}
