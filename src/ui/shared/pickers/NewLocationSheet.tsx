import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { getRouteQueryKey } from '@data/query/routeQueries';
import { locationBodySchema, type ClubLocation, type RouteOutput } from '@stickside/contract';

import { useRouteMutation } from '../api';
import { FormSheet, TextField, useZodForm } from '../forms';
import { useRuntime } from '../runtime';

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
  const { queryClient } = useRuntime();
  const [id] = useState(createId);
  const form = useZodForm(locationBodySchema, { name: initialName, address: '' });
  const creation = useRouteMutation('createLocation', {
    invalidates: ['listLocations', 'getClubInfo'],
    onSuccess(location) {
      // The picker shows the location without waiting for the refetch.
      queryClient.setQueryData<RouteOutput<'listLocations'>>(
        getRouteQueryKey('listLocations', {}),
        list =>
          list && { ...list, items: [location, ...list.items.filter(item => item.id !== id)] },
      );
      onCreated(location);
    },
  });
  return (
    <FormSheet
      title={t('pickers.newLocation')}
      submitLabel={t('common.add')}
      form={form}
      onSubmit={values => creation.mutateAsync({ body: { ...values, id } })}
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
