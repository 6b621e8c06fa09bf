import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelActivityBodySchema } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { Button } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';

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
  const form = useZodForm(cancelActivityBodySchema, { reason: '' });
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

  function closeSheet(): void {
    setIsOpen(false);
    form.reset();
  }

  return (
    <>
      <Button
        label={label}
        variant="danger"
        isDisabled={ids.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title={`${label}?`}
          submitLabel={t('admin.cancellation.confirm')}
          isDestructive
          form={form}
          onSubmit={({ reason }) => cancellation.mutateAsync({ body: { ids, reason } })}
          onClose={closeSheet}
        >
          <TextField
            control={form.control}
            name="reason"
            label={t('activityDetail.optionalReason')}
            hint={t('activityDetail.notifiesEveryone')}
          />
        </FormSheet>
      )}
    </>
  );
}
