import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';
import { CancelSheet } from '@ui/shared/activities/detail';
import { Button } from '@ui/shared/components';

import { useCancelActivitiesMutation } from '../hooks/activityQueries';

interface CancelActivitiesButtonProps {
  activities: ActivitySummary[];
  onCancelled: () => void;
}

/** Asks for one reason, and cancels `activities` with it. */
export function CancelActivitiesButton({
  activities,
  onCancelled,
}: CancelActivitiesButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cancelMutation = useCancelActivitiesMutation(onCancelled);
  const ids = activities.map(({ id }) => id);
  const label =
    ids.length > 0
      ? t('admin.cancellation.submit', { count: ids.length })
      : t('admin.cancellation.select');

  return (
    <>
      <Button
        label={label}
        variant="danger"
        isDisabled={ids.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CancelSheet
          activities={activities}
          title={`${label}?`}
          submitLabel={t('admin.cancellation.confirm')}
          onSubmit={({ reason }) => cancelMutation.mutateAsync({ body: { ids, reason } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
