import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildLocationTrees,
  describeLocationSelection,
  listSelectableTrees,
} from '@domain/locations/locationTrees';

import { IconButton } from '../components';
import type { FieldProps } from '../forms';
import { joinDetails } from '../i18n';
import { LocationSheet, type LocationDraft } from './LocationSheet';
import { PickerButton } from './PickerButton';
import { useLocationsQuery } from './pickerQueries';
import { PickerSheet } from './PickerSheet';
import { toggleId } from './pickerState';

interface LocationsFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string[] | undefined
> {
  /** The team of a private event. Its locations are offered, and a new location becomes its own. */
  ownerTeamId?: string | null;
}

/** Edits the ids of any number of locations and sub-locations. Staff add and edit private ones here. */
export function LocationsField<Values extends FieldValues>({
  control,
  name,
  ownerTeamId,
  ...buttonProps
}: LocationsFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<LocationDraft>();
  const locationIds: string[] = field.value ?? [];
  const query = useLocationsQuery({ enabled: isOpen || locationIds.length > 0 });
  const allTrees = buildLocationTrees(query.data?.items ?? []);
  const options = listSelectableTrees(allTrees, { ownerTeamId, selectedIds: locationIds })
    .flatMap(tree => [
      { ...tree, subtitle: tree.address },
      ...tree.subLocations.map(subLocation => ({ ...subLocation, subtitle: tree.name })),
    ])
    .map(option => ({ ...option, keywords: joinDetails(option.name, option.subtitle) }));
  const createAction = {
    label: t('pickers.addLocation'),
    onPress: (searchText: string) => setDraft({ name: searchText, teamId: ownerTeamId }),
  };

  function startEditing(location: LocationDraft): void {
    setIsOpen(false);
    setDraft(location);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        error={fieldState.error}
        placeholder={t('pickers.chooseLocations')}
        selectedNames={
          query.data
            ? describeLocationSelection(allTrees, locationIds)
            : locationIds.map(() => undefined)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={buttonProps.label}
          isMultiple
          query={query}
          options={options}
          selectedIds={locationIds}
          getRowProps={location => ({
            icon: location.parentId ? 'subdirectory-arrow-right' : 'map-marker-outline',
            subtitle: joinDetails(
              location.subtitle,
              location.isPublic === false &&
                t(location.teamId ? 'activityDetail.teamOnlyLocation' : 'pickers.notPublic'),
            ),
            action: location.isPublic === false && location.canEdit && (
              <IconButton
                icon="pencil-outline"
                color="textMuted"
                label={t('pickers.editLocation', { name: location.name })}
                onPress={() => startEditing(location)}
              />
            ),
          })}
          createAction={query.data?.canCreate ? createAction : undefined}
          onSelect={location => field.onChange(toggleId(locationIds, location.id))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {draft && (
        <LocationSheet
          location={draft}
          onCreated={id => field.onChange([...locationIds, id])}
          onDeleted={deletedId => {
            const subLocations = allTrees.find(tree => tree.id === deletedId)?.subLocations ?? [];
            const deletedIds = [deletedId, ...subLocations.map(subLocation => subLocation.id)];
            field.onChange(locationIds.filter(id => !deletedIds.includes(id)));
          }}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
