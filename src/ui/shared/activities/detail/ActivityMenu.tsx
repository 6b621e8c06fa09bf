import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityDetail } from '@stickside/contract';

import { MenuButton, type MenuActions } from '../../layout';
import { useRootNavigation } from '../../navigation';
import { CancelSheet } from './CancelSheet';
import { useActivityActions } from './useActivityActions';

const formScreenNames = {
  match: 'MatchForm',
  training: 'TrainingForm',
  event: 'EventForm',
} as const;

interface ActivityMenuProps {
  /** A training with a `followingCount` can be deleted together with the rest of its series. */
  activity: ActivityDetail & { followingCount?: number; canEditFollowing?: boolean };
  title: string;
  actions: MenuActions;
}

export function ActivityMenu({ activity, title, actions }: ActivityMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { cancelActivity, confirmRestore, confirmDelete } = useActivityActions(activity);
  const [isCancelling, setIsCancelling] = useState(false);
  const { id, itemType, status, canEdit, canCancel, followingCount = 0 } = activity;
  const cancelLabel = t(`activityDetail.${itemType}.cancel`);
  return (
    <>
      <MenuButton
        title={title}
        color="onHero"
        actions={[
          ...actions,
          canEdit && {
            label: t(`activityDetail.${itemType}.edit`),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate(formScreenNames[itemType], { id }),
          },
          canCancel &&
            status === 'cancelled' && {
              label: t(`activityDetail.${itemType}.restore`),
              icon: 'restore',
              onPress: confirmRestore,
            },
          canCancel &&
            status === 'scheduled' && {
              label: cancelLabel,
              icon: 'cancel',
              isDestructive: true,
              onPress: () => setIsCancelling(true),
            },
          canEdit && {
            label: t(`activityDetail.${itemType}.delete`),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => confirmDelete(0),
          },
          (activity.canEditFollowing ?? canEdit) &&
            followingCount > 0 && {
              label: t('activityDetail.deleteFollowing', { count: followingCount }),
              icon: 'calendar-remove-outline',
              isDestructive: true,
              onPress: () => confirmDelete(followingCount),
            },
        ]}
      />
      {isCancelling && (
        <CancelSheet
          activities={[activity]}
          title={`${cancelLabel}?`}
          submitLabel={cancelLabel}
          onSubmit={cancelActivity}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
