import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accountBodySchema } from '@stickside/contract';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { useCurrentMember } from '@ui/shared/runtime';

import { useUpdateAccountMutation } from '../hooks/accountQueries';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(accountBodySchema, { phone: useCurrentMember().phone ?? '' });
  const updateMutation = useUpdateAccountMutation();
  return (
    <FormSheet
      title={t('profile.changePhone')}
      form={form}
      onSubmit={(_values, changes) => updateMutation.mutateAsync({ body: changes })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        hint={t('profile.phoneHint')}
        autoFocus
      />
    </FormSheet>
  );
}
