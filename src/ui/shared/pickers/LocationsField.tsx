import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildLocationTrees, describeLocationSelection } from '@domain/locations/locationTrees';

import type { FieldProps } from '../forms';
import { joinDetails } from '../i18n';
import { NewLocationSheet } from './NewLocationSheet';
import { PickerButton } from './PickerButton';
import { useLocationOptionsQuery } from './pickerQueries';
import { PickerSheet } from './PickerSheet';
import { toggleId } from './pickerState';

/** Edits the ids of any number of locations and sub-locations. Staff can add a new location. */
export function LocationsField<Values extends FieldValues>({
  control,
  name,
  ...buttonProps
}: FieldProps<Values, string[] | undefined>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [newLocationName, setNewLocationName] = useState<string>();
  const locationIds: string[] = field.value ?? [];
  const query = useLocationOptionsQuery({ enabled: isOpen || locationIds.length > 0 });
  const trees = buildLocationTrees(query.data?.items ?? []);
  const options = trees
    .flatMap(tree => [
      { ...tree, subtitle: tree.address },
      ...tree.subLocations.map(subLocation => ({ ...subLocation, subtitle: tree.name })),
    ])
    .map(option => ({ ...option, keywords: joinDetails(option.name, option.subtitle) }));
  const createAction = { label: t('pickers.addLocation'), onPress: setNewLocationName };

  return (
    <>
      <PickerButton
        {...buttonProps}
        error={fieldState.error}
        placeholder={t('pickers.chooseLocations')}
        selectedNames={
          query.data
            ? describeLocationSelection(trees, locationIds)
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
          getRowProps={({ parentId, subtitle }) => ({
            icon: parentId ? 'subdirectory-arrow-right' : 'map-marker-outline',
            subtitle,
          })}
          createAction={query.data?.canCreate ? createAction : undefined}
          onSelect={location => field.onChange(toggleId(locationIds, location.id))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {newLocationName !== undefined && (
        <NewLocationSheet
          initialName={newLocationName}
          onCreated={location => field.onChange([...locationIds, location.id])}
          onClose={() => setNewLocationName(undefined)}
        />
      )}
    </>
  );
}
