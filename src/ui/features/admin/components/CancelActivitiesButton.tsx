import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelSheet } from '@ui/shared/activities/detail';
import { useRouteMutation } from '@ui/shared/api';
import { Button } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';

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
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const cancellation = useRouteMutation('cancelActivities', {
    onSuccess({ cancelledCount }) {
      onCancelled();
      showToast({ message: t('admin.cancellation.done', { count: cancelledCount }) });
    },
  });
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
          onSubmit={({ reason }) => cancellation.mutateAsync({ body: { ids, reason } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
