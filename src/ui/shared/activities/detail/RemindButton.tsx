import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityDetail } from '@stickside/contract';

import { Button } from '../../components';
import { useConfirm, useToast } from '../../feedback';
import { useRuntime } from '../../runtime';
import { touchTargetSize } from '../../theme';
import { useSendReminderMutation } from '../activityQueries';

export function RemindButton({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { outbox, session } = useRuntime();
  const [isFlushing, setIsFlushing] = useState(false);
  const reminderMutation = useSendReminderMutation(activity.itemType, remindedCount =>
    showToast({ message: t('activityDetail.reminded', { count: remindedCount }) }),
  );
  const { itemType, itemId, team, canRemind, attendanceCounts, participants = [] } = activity;
  const count = participants.filter(
    ({ state, memberId }) => state === 'unknown' && memberId !== session.getMemberId(),
  ).length;
  // The summary below the button excludes staff and can include the user, so its count can differ.
  const showsCount = count === attendanceCounts?.unknown;

  /** The server reminds whoever has no stored answer, so the pending answers must be saved first. */
  async function sendReminder(): Promise<void> {
    setIsFlushing(true);
    const areAnswersSaved = await outbox.flushAnswers(itemId);
    setIsFlushing(false);
    if (areAnswersSaved) reminderMutation.mutate({ body: { itemType, itemId, teamId: team?.id } });
    else showToast({ kind: 'error', message: t('activityDetail.reminderNotSent') });
  }

  if (!canRemind) return null;
  // The spacer keeps the list in position when the last person is answered for.
  if (count === 0) return <View style={{ height: touchTargetSize }} />;
  return (
    <Button
      variant="soft"
      size="small"
      icon="bell-outline"
      label={showsCount ? t('activityDetail.remindCount', { count }) : t('activityDetail.remind')}
      isLoading={isFlushing || reminderMutation.isPending}
      onPress={() =>
        confirm({
          title: t('activityDetail.remindTitle', { count }),
          message: t('activityDetail.remindMessage'),
          confirmLabel: t('activityDetail.sendReminder'),
          onConfirm: () => void sendReminder(),
        })
      }
    />
  );
}
