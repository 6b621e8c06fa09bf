import { useTranslation } from 'react-i18next';

import type { ActivityDetail, TrainingDetail } from '@stickside/contract';

import { useConfirm, useToast } from '../../feedback';
import { useCloseScreen } from '../../navigation';
import {
  useCancelActivityMutation,
  useDeleteActivityMutation,
  useRestoreActivityMutation,
} from '../activityQueries';
import { useNotificationText } from './useNotificationText';

interface ActivityActions {
  cancelActivity: (body: { reason?: string | null }) => Promise<unknown>;
  confirmRestore: () => void;
  isRestoring: boolean;
  /** A positive `followingCount` also deletes the later trainings of the series. */
  confirmDelete: (followingCount: number) => void;
}

export function useActivityActions(
  activity: ActivityDetail & Pick<TrainingDetail, 'hasUpcomingFollowing'>,
): ActivityActions {
  const { t } = useTranslation();
  const getNotificationText = useNotificationText();
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { id, itemType, team } = activity;
  const params = { id };
  const sideSelection = itemType === 'match' ? { teamId: team?.id } : undefined;

  const cancelMutation = useCancelActivityMutation(itemType);
  const restoreMutation = useRestoreActivityMutation(itemType);
  const deleteMutation = useDeleteActivityMutation(activity, () => {
    closeScreen();
    showToast({ message: t('activityDetail.deleted') });
  });

  return {
    cancelActivity: body =>
      cancelMutation.mutateAsync({ params, body: { ...body, ...sideSelection } }),
    isRestoring: restoreMutation.isPending,
    confirmRestore: () =>
      confirm({
        title: `${t(`activityDetail.${itemType}.restore`)}?`,
        message: getNotificationText([activity], 'scheduled'),
        confirmLabel: t('activityDetail.restore'),
        onConfirm: () =>
          restoreMutation.mutate({ params, ...(sideSelection && { body: sideSelection }) }),
      }),
    confirmDelete(followingCount) {
      const label =
        followingCount > 0
          ? t('activityDetail.deleteFollowing', { count: followingCount })
          : t(`activityDetail.${itemType}.delete`);
      const notificationText =
        followingCount > 0 && activity.hasUpcomingFollowing
          ? t('activityDetail.notifiesEveryone')
          : getNotificationText([activity], 'deleted');
      confirm({
        title: `${label}?`,
        message: `${t('activityDetail.deleteMessage')} ${notificationText}`,
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () =>
          deleteMutation.mutate({
            params,
            ...(followingCount > 0 && { query: { scope: 'following' } }),
          }),
      });
    },
  };
}
