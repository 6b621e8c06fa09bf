import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatCoordinates, parseCoordinates } from '@domain/locations/coordinates';
import { locationBodySchema, type ClubLocation } from '@stickside/contract';
import { Button, RowGroup } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import {
  FormScreen,
  PendingFormScreen,
  TextField,
  ToggleField,
  useZodForm,
} from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';
import { SelectField, useLocationsQuery, useSaveLocationMutation } from '@ui/shared/pickers';

import { AdminLocationRow } from '../components/AdminLocationRow';
import { DeleteRow } from '../components/DeleteRow';
import { EditableSection } from '../components/EditableSection';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';

const formSchema = locationBodySchema.omit({ lat: true, lng: true }).extend({
  coordinates: z
    .string()
    .trim()
    .max(2000, { abort: true })
    .refine(text => text === '' || parseCoordinates(text), 'invalidCoordinates'),
});

type FormValues = z.output<typeof formSchema>;

interface LocationFormProps extends ScreenProps<'LocationForm'> {
  title: string;
  locations: ClubLocation[];
}

function LocationForm({ title, locations, navigation, route }: LocationFormProps): ReactNode {
  const { t } = useTranslation();
  const { openMaps } = useLinkOpener();
  const { loadConfirmation } = useChangeConfirmation();
  const { id } = route.params;
  const location = locations.find(item => item.id === id);
  const subLocations = locations.filter(item => item.parentId === id);
  const parentChoices = locations
    .filter(item => !item.parentId && item.id !== id)
    .map(item => ({ value: item.id, label: item.name }));
  const form = useZodForm(formSchema, {
    name: location?.name ?? '',
    address: location?.address ?? '',
    parentId: location?.parentId ?? route.params.parentId ?? null,
    isPublished: location?.isPublished ?? true,
    coordinates: location ? formatCoordinates(location) : '',
  });
  const { control } = form;
  const [parentId, coordinatesText] = useWatch({ control, name: ['parentId', 'coordinates'] });
  const enteredCoordinates = parseCoordinates(coordinatesText);
  const saveMutation = useSaveLocationMutation(id);

  function saveValues(
    { coordinates, ...fields }: FormValues,
    { coordinates: changedCoordinates, ...changes }: Partial<FormValues>,
  ): Promise<ClubLocation> {
    const position = { lat: null, lng: null, ...parseCoordinates(coordinates) };
    return saveMutation.mutateAsync(
      { ...fields, ...position },
      { ...changes, ...(changedCoordinates !== undefined && position) },
    );
  }

  return (
    <FormScreen
      title={title}
      getConfirmation={({ parentId: newParentId = null }) =>
        location && form.getFieldState('parentId').isDirty
          ? loadConfirmation(
              { type: 'moveLocation', id: location.id, parentId: newParentId },
              {
                title: t('changePreview.moveLocationTitle', { name: location.name }),
                confirmLabel: t('activityForm.notify.confirm'),
              },
            )
          : undefined
      }
      form={form}
      onSubmit={saveValues}
    >
      <TextField control={control} name="name" label={t('common.name')} kind="name" />
      {subLocations.length === 0 && parentChoices.length > 0 && (
        <SelectField
          control={control}
          name="parentId"
          label={t('admin.location.parent')}
          choices={[{ value: null, label: t('admin.location.noParent') }, ...parentChoices]}
        />
      )}
      {!parentId && (
        <TextField control={control} name="address" label={t('pickers.address')} kind="name" />
      )}
      <TextField
        control={control}
        name="coordinates"
        label={t('admin.location.coordinates')}
        hint={t(parentId ? 'admin.location.subCoordinatesHint' : 'admin.location.coordinatesHint')}
        kind="name"
        autoCapitalize="none"
      />
      {enteredCoordinates && (
        <Button
          label={t('admin.location.checkOnMap', {
            coordinates: formatCoordinates(enteredCoordinates),
          })}
          icon="map-outline"
          variant="soft"
          size="small"
          onPress={() =>
            openMaps({ name: form.getValues('name'), address: null, ...enteredCoordinates })
          }
        />
      )}
      <ToggleField
        control={control}
        name="isPublished"
        label={t('admin.location.publish')}
        hint={t('admin.location.publishHint')}
      />
      {location && !location.parentId && !parentId && (
        <EditableSection
          title={t('admin.deletion.kinds.subLocations')}
          emptyMessage={t('admin.location.noSubLocations')}
          addAction={{
            label: t('admin.location.addSubLocation'),
            onPress: () => navigation.push('LocationForm', { parentId: id }),
          }}
          rows={subLocations.map(item => (
            <AdminLocationRow key={item.id} location={item} />
          ))}
        />
      )}
      <RowGroup>
        {location && (
          <DeleteRow
            kind="location"
            target={location}
            parentName={locations.find(item => item.id === location.parentId)?.name}
            onDeleted={() => form.reset()}
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}

export function LocationFormScreen(props: ScreenProps<'LocationForm'>): ReactNode {
  const { t } = useTranslation();
  const title = t(props.route.params.id ? 'admin.location.edit' : 'pickers.newLocation');
  const query = useLocationsQuery();
  if (!query.data) return <PendingFormScreen title={title} query={query} />;
  const clubLocations = query.data.items.filter(location => !location.teamId);
  return <LocationForm {...props} title={title} locations={clubLocations} />;
}
