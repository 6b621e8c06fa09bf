import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelActivityBodySchema } from '@stickside/contract';

import { FormSheet, TextField, useZodForm } from '../../forms';

interface CancelSheetProps {
  title: string;
  submitLabel: string;
  onSubmit: (body: { reason?: string | null }) => Promise<unknown>;
  onClose: () => void;
}

/** The form for the optional reason of a cancellation. */
export function CancelSheet(sheetProps: CancelSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(cancelActivityBodySchema, { reason: '' });
  return (
    <FormSheet {...sheetProps} form={form} isDestructive>
      <TextField
        control={form.control}
        name="reason"
        label={t('activityDetail.optionalReason')}
        hint={t('activityDetail.notifiesEveryone')}
      />
    </FormSheet>
  );
}
