import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accountBodySchema } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { useCurrentMember, useRuntime } from '@ui/shared/runtime';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useZodForm(accountBodySchema, { phone: useCurrentMember().phone ?? '' });
  const update = useRouteMutation('updateMe', {
    onSuccess: member => session.refresh({ member }),
  });
  return (
    <FormSheet
      title={t('profile.changePhone')}
      form={form}
      onSubmit={body => update.mutateAsync({ body })}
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
