import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelSheet } from '@ui/shared/activities/detail';
import { Button } from '@ui/shared/components';

import { useCancelActivitiesMutation } from '../hooks/activityQueries';

interface CancelActivitiesButtonProps {
  ids: string[];
  onCancelled: () => void;
}

/** Asks for one reason, and cancels the activities `ids` with it. */
export function CancelActivitiesButton({
  ids,
  onCancelled,
}: CancelActivitiesButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cancelMutation = useCancelActivitiesMutation(onCancelled);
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
          title={`${label}?`}
          submitLabel={t('admin.cancellation.confirm')}
          onSubmit={({ reason }) => cancelMutation.mutateAsync({ body: { ids, reason } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
