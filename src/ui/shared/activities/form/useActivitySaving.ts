import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnnouncement, type ScheduleFields } from '@domain/activities/activityPlanning';
import type { ActivitySummary } from '@stickside/contract';

import { useToast, type ConfirmationOptions } from '../../feedback';
import { detailScreenNames, useRootNavigation } from '../../navigation';
import { useServices } from '../../runtime';

interface ActivitySaving<Activity> {
  /** The activity as the form opened with it, so that a refetch adds no changes to the form. */
  original: Activity | undefined;
  /** Returns the question to ask when saving `changes` notifies the team. */
  getConfirmation: (changes: ScheduleFields) => ConfirmationOptions | undefined;
  /** Leaves the form for the detail of the saved activity. */
  showSavedActivity: (activity: ActivitySummary | undefined) => void;
}

/** The steps around saving a match, a training or an event. `activity` is undefined for a new one. */
export function useActivitySaving<Activity extends ActivitySummary>(
  activity: Activity | undefined,
): ActivitySaving<Activity> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const [original] = useState(activity);
  return {
    original,
    getConfirmation(changes) {
      const announcement = getAnnouncement(original, changes, clock.now());
      return (
        announcement && {
          title: t('activityForm.notify.title'),
          message: t(`activityForm.notify.${announcement}`),
          confirmLabel: t('activityForm.notify.confirm'),
        }
      );
    },
    showSavedActivity(summary) {
      if (original ?? !summary) navigation.goBack();
      else navigation.replace(detailScreenNames[summary.itemType], { id: summary.id, summary });
      showToast({ message: t('common.saved') });
    },
  };
}
