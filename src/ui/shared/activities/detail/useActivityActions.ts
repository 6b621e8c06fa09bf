import { useTranslation } from 'react-i18next';

import { createDetailFilter } from '@data/query/activityQueries';
import { isUpcoming } from '@domain/activities/agenda';
import type { ActivityDetail } from '@stickside/contract';

import { useRouteMutation } from '../../api';
import { useConfirm, useToast } from '../../feedback';
import { useRootNavigation } from '../../navigation';
import { useRuntime } from '../../runtime';
import { useCacheDetail } from './useCacheDetail';

const routeNames = {
  match: { cancel: 'cancelMatch', restore: 'restoreMatch', delete: 'deleteMatch' },
  training: { cancel: 'cancelTraining', restore: 'restoreTraining', delete: 'deleteTraining' },
  event: { cancel: 'cancelEvent', restore: 'restoreEvent', delete: 'deleteEvent' },
} as const;

interface ActivityActions {
  cancelActivity: (body: { reason?: string | null }) => Promise<unknown>;
  confirmRestore: () => void;
  isRestoring: boolean;
  /** A positive `followingCount` also deletes the later trainings of the series. */
  confirmDelete: (followingCount: number) => void;
}

export function useActivityActions(activity: ActivityDetail): ActivityActions {
  const { t } = useTranslation();
  const { queryClient, services } = useRuntime();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const cacheDetail = useCacheDetail();
  const { id, itemType, team } = activity;
  const params = { id };
  const sideSelection = itemType === 'match' ? { teamId: team?.id } : undefined;

  const cancellation = useRouteMutation(routeNames[itemType].cancel, { onSuccess: cacheDetail });
  const restoration = useRouteMutation(routeNames[itemType].restore, { onSuccess: cacheDetail });
  const deletion = useRouteMutation(routeNames[itemType].delete, {
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      queryClient.removeQueries(createDetailFilter(activity));
      showToast({ message: t('activityDetail.deleted') });
    },
  });

  return {
    cancelActivity: body =>
      cancellation.mutateAsync({ params, body: { ...body, ...sideSelection } }),
    isRestoring: restoration.isPending,
    confirmRestore: () =>
      confirm({
        title: `${t(`activityDetail.${itemType}.restore`)}?`,
        message: t('activityDetail.notifiesEveryone'),
        confirmLabel: t('activityDetail.restore'),
        onConfirm: () =>
          restoration.mutate({ params, ...(sideSelection && { body: sideSelection }) }),
      }),
    confirmDelete(followingCount) {
      const label =
        followingCount > 0
          ? t('activityDetail.deleteFollowing', { count: followingCount })
          : t(`activityDetail.${itemType}.delete`);
      const notifiesTeam = followingCount > 0 || isUpcoming(activity, services.clock.now());
      const notice = notifiesTeam ? ` ${t('activityDetail.notifiesEveryone')}` : '';
      confirm({
        title: `${label}?`,
        message: t('activityDetail.deleteMessage') + notice,
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () =>
          deletion.mutate({ params, ...(followingCount > 0 && { query: { scope: 'following' } }) }),
      });
    },
  };
}
