import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { locationBodySchema, type ClubLocation } from '@stickside/contract';

import { FormSheet, TextField, useZodForm } from '../forms';
import { useCreateLocationMutation } from './pickerQueries';

interface NewLocationSheetProps {
  initialName: string;
  onCreated: (location: ClubLocation) => void;
  onClose: () => void;
}

/** Adds a location to the club by name and address, which is enough for Navigate. */
export function NewLocationSheet({
  initialName,
  onCreated,
  onClose,
}: NewLocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(locationBodySchema, { name: initialName, address: '' });
  const createMutation = useCreateLocationMutation(onCreated);

  return (
    <FormSheet
      title={t('pickers.newLocation')}
      submitLabel={t('common.add')}
      form={form}
      onSubmit={createMutation.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
        autoFocus
      />
      <TextField
        control={form.control}
        name="address"
        label={t('pickers.address')}
        hint={t('pickers.addressHint')}
        kind="name"
      />
    </FormSheet>
  );
}
