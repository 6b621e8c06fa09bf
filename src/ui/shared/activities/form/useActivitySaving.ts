import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { getAnnouncement, type ScheduleFields } from '@domain/activities/activityPlanning';
import type { ActivitySummary } from '@stickside/contract';

import { useToast, type Question } from '../../feedback';
import { detailScreenNames, useRootNavigation } from '../../navigation';
import { useServices } from '../../runtime';

interface ActivitySaving {
  /** The activity's id. A new activity keeps it over retries, so that it is created once. */
  id: string;
  /** Returns the question to ask when saving `changes` notifies the team. */
  getConfirmation: (changes: ScheduleFields) => Question | undefined;
  /** Leaves the form for the detail of the saved activity. */
  showSavedActivity: (activity: ActivitySummary | undefined) => void;
}

/** The steps around saving an event or a training. `original` is undefined for a new one. */
export function useActivitySaving(original: ActivitySummary | undefined): ActivitySaving {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const [id] = useState(() => original?.id ?? createId());
  return {
    id,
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
      else navigation.replace(detailScreenNames[summary.itemType], { id, summary });
      showToast({ message: t('common.saved') });
    },
  };
}
