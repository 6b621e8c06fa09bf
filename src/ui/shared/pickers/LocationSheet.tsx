import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { locationBodySchema, type ClubLocation } from '@stickside/contract';

import { Button, Caption } from '../components';
import { useConfirmDelete } from '../feedback';
import { FormSheet, TextField, useZodForm } from '../forms';
import { useDeleteLocationMutation, useSaveLocationMutation } from './pickerQueries';

const formSchema = locationBodySchema.pick({ name: true, address: true });

/** A stored location, or without `id` the initial values of a new one. */
export type LocationDraft = Pick<ClubLocation, 'name' | 'teamId'> & Partial<ClubLocation>;

interface LocationSheetProps {
  location: LocationDraft;
  onCreated: (locationId: string) => void;
  onDeleted: (locationId: string) => void;
  onClose: () => void;
}

/** Adds, edits or deletes a private location. Its name and address are enough for Navigate. */
export function LocationSheet({
  location: { id, name, address, teamId },
  onCreated,
  onDeleted,
  onClose,
}: LocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const form = useZodForm(formSchema, { name, address: address ?? '' });
  const saveMutation = useSaveLocationMutation(id, id ? undefined : onCreated);
  const deleteMutation = useDeleteLocationMutation(locationId => {
    onDeleted(locationId);
    onClose();
  });

  return (
    <FormSheet
      title={t(id ? 'admin.location.edit' : 'pickers.newLocation')}
      submitLabel={t(id ? 'pickers.saveLocation' : 'common.add')}
      form={form}
      onSubmit={(values, changes) =>
        saveMutation.mutateAsync({ ...values, teamId, isPublished: false }, changes)
      }
      onClose={onClose}
    >
      <Caption>{t(teamId ? 'pickers.teamLocationHint' : 'pickers.privateLocationHint')}</Caption>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
        autoFocus={!id}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('pickers.address')}
        hint={t('pickers.addressHint')}
        kind="name"
      />
      {id !== undefined && (
        <Button
          label={t('admin.location.delete')}
          icon="trash-can-outline"
          variant="danger"
          size="small"
          isLoading={deleteMutation.isPending}
          onPress={() =>
            confirmDelete({
              title: t('admin.deletion.title', { name }),
              message: t('pickers.deleteLocationMessage'),
              onConfirm: () => deleteMutation.mutate({ params: { id } }),
            })
          }
        />
      )}
    </FormSheet>
  );
}
