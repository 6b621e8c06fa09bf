import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelActivityBodySchema, type ActivitySummary } from '@stickside/contract';

import { FormSheet, TextField, useZodForm } from '../../forms';
import { useNotificationText } from './useNotificationText';

interface CancelSheetProps {
  activities: ActivitySummary[];
  title: string;
  submitLabel: string;
  onSubmit: (body: { reason?: string | null }) => Promise<unknown>;
  onClose: () => void;
}

/** The form for the optional reason of a cancellation. */
export function CancelSheet({ activities, ...sheetProps }: CancelSheetProps): ReactNode {
  const { t } = useTranslation();
  const getNotificationText = useNotificationText();
  const form = useZodForm(cancelActivityBodySchema, { reason: '' });
  return (
    <FormSheet {...sheetProps} form={form} isDestructive>
      <TextField
        control={form.control}
        name="reason"
        label={t('activityDetail.optionalReason')}
        hint={getNotificationText(activities, 'cancelled')}
      />
    </FormSheet>
  );
}
