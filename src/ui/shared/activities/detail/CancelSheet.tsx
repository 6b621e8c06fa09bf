import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelActivityBodySchema, type ActivityType } from '@stickside/contract';

import { FormSheet, TextField, useZodForm } from '../../forms';

interface CancelSheetProps {
  itemType: ActivityType;
  onSubmit: (body: { reason?: string | null }) => Promise<unknown>;
  onClose: () => void;
}

export function CancelSheet({ itemType, ...sheetProps }: CancelSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(cancelActivityBodySchema, { reason: '' });
  const label = t(`activityDetail.${itemType}.cancel`);
  return (
    <FormSheet {...sheetProps} form={form} title={`${label}?`} submitLabel={label} isDestructive>
      <TextField
        control={form.control}
        name="reason"
        label={t('activityDetail.optionalReason')}
        hint={t('activityDetail.notifiesEveryone')}
      />
    </FormSheet>
  );
}
