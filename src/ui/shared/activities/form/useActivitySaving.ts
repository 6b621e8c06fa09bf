import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNotificationType, type ScheduleFields } from '@domain/activities/activityPlanning';
import type { ActivityDetail, ActivitySummary, ActivityType } from '@stickside/contract';

import { useToast, type ConfirmationOptions } from '../../feedback';
import { detailScreenNames, useRootNavigation } from '../../navigation';
import { useServices, useSession } from '../../runtime';

interface ActivitySaving<Activity> {
  /** The activity as the form opened with it, so that a refetch adds no changes to the form. */
  original: Activity | undefined;
  /** Returns the dialog to show first when saving `values` notifies the team. */
  getConfirmation: (values: ScheduleFields) => ConfirmationOptions | undefined;
  /** Leaves the form for the detail of the saved activity. */
  showSavedActivity: (activity: ActivitySummary | undefined) => void;
}

export function buildNotifyConfirmation(
  t: TFunction,
  messageKey: 'created' | 'changed' | 'moved' | 'parentsInvited' | 'parentsUninvited',
): ConfirmationOptions {
  return {
    title: t('activityForm.notify.title'),
    message: t(`activityForm.notify.${messageKey}`),
    confirmLabel: t('activityForm.notify.confirm'),
  };
}

/** The steps around saving a match, a training or an event. `activity` is undefined for a new one. */
export function useActivitySaving<Activity extends ActivityDetail>(
  itemType: ActivityType,
  activity: Activity | undefined,
  audience: 'team' | 'club' = 'team',
): ActivitySaving<Activity> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useSession().club;
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const [original] = useState(activity);
  return {
    original,
    getConfirmation(values) {
      // Deselecting a location that the activity has lost since the form opened is not a change.
      const keptIds = [...(activity?.locationIds ?? []), ...(values.locationIds ?? [])];
      const locationIds = original?.locationIds.filter(id => keptIds.includes(id));
      const type = getNotificationType({
        itemType,
        original: original && { ...original, locationIds },
        values,
        timeZone,
        now: clock.now(),
      });
      if (type === 'newParentInvitation') {
        return {
          ...buildNotifyConfirmation(
            t,
            values.invitesParents ? 'parentsInvited' : 'parentsUninvited',
          ),
          title: t('activityForm.notify.parentsTitle'),
        };
      }
      if (!type) return undefined;
      const messageKey = type === 'created' || type === 'moved' ? type : 'changed';
      const confirmation = buildNotifyConfirmation(t, messageKey);
      if (audience === 'team') return confirmation;
      return {
        ...confirmation,
        title: t('events.club.notify.title'),
        message: t(`events.club.notify.${messageKey}`),
      };
    },
    showSavedActivity(summary) {
      if (original || !summary) navigation.goBack();
      else navigation.replace(detailScreenNames[summary.itemType], { id: summary.id, summary });
      showToast({ message: t('common.saved') });
    },
  };
}
