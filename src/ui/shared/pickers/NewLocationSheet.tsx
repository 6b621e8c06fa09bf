import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { locationBodySchema, type ClubLocation, type RouteInput } from '@stickside/contract';

import { useRouteMutation, useSetRouteData } from '../api';
import { FormSheet, TextField, useZodForm } from '../forms';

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
  const setRouteData = useSetRouteData();
  const form = useZodForm(locationBodySchema, { name: initialName, address: '' });
  const creation = useRouteMutation('createLocation', {
    invalidates: ['listLocations', 'getClubInfo'],
    onSuccess(location) {
      setRouteData(
        'listLocations',
        {},
        list =>
          list && {
            ...list,
            items: [location, ...list.items.filter(item => item.id !== location.id)],
          },
      );
      onCreated(location);
    },
  });
  /** Only an admin may update a location, so a retry keeps its id only for the same `values`. */
  function saveLocation(values: RouteInput<'createLocation'>['body']): Promise<ClubLocation> {
    const previousBody = creation.variables?.body;
    const isRetry = previousBody?.name === values.name && previousBody.address === values.address;
    return creation.mutateAsync({ body: isRetry ? previousBody : { ...values, id: createId() } });
  }

  return (
    <FormSheet
      title={t('pickers.newLocation')}
      submitLabel={t('common.add')}
      form={form}
      onSubmit={saveLocation}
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
