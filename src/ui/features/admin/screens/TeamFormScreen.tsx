import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { teamBodySchema, type Poule } from '@stickside/contract';
import { Button, ChipGroup, Stack } from '@ui/shared/components';
import { FormScreen, TextField, useZodForm } from '@ui/shared/forms';
import { translateError } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';
import { SelectField } from '@ui/shared/pickers';

import { PouleSheet } from '../components/PouleSheet';
import { useCacheNewPoule, usePoulesQuery } from '../hooks/pouleQueries';
import { useAllTeamsQuery, useSaveTeamMutation } from '../hooks/teamQueries';

const defaultValues = { name: '', shortName: '', category: '', pouleId: null };

export function TeamFormScreen({ navigation, route }: ScreenProps<'TeamForm'>): ReactNode {
  const { t } = useTranslation();
  const cacheNewPoule = useCacheNewPoule();
  const { team } = route.params;
  const [isAddingPoule, setIsAddingPoule] = useState(false);
  const form = useZodForm(teamBodySchema, team ?? defaultValues);
  const { control } = form;
  const categoryField = useController({ control, name: 'category' }).field;
  const saveMutation = useSaveTeamMutation(team?.id);

  const usedCategories = [...new Set(useAllTeamsQuery().data?.items.map(item => item.category))];
  const categories =
    usedCategories.length > 0 ? usedCategories : t('admin.team.defaultCategories').split(', ');
  const poulesQuery = usePoulesQuery();
  const pouleChoices =
    poulesQuery.data?.items.map(poule => ({ value: poule.id, label: poule.name })) ??
    (team?.pouleName ? [{ value: team.pouleId, label: team.pouleName }] : []);

  function selectNewPoule(poule: Poule): void {
    cacheNewPoule(poule);
    form.setValue('pouleId', poule.id, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(team ? 'admin.team.edit' : 'admin.team.new')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onSaved={team ? undefined : newTeam => navigation.replace('AdminTeam', { team: newTeam })}
    >
      <TextField control={control} name="name" label={t('common.name')} kind="name" />
      <TextField
        control={control}
        name="shortName"
        label={t('admin.shortName')}
        hint={t('admin.team.shortNameHint')}
        kind="name"
      />
      <Stack gap="xs">
        <TextField control={control} name="category" label={t('admin.team.category')} />
        <ChipGroup
          label={t('admin.team.suggestions')}
          choices={categories.map(category => ({ value: category, label: category }))}
          value={categoryField.value}
          onChange={categoryField.onChange}
        />
      </Stack>
      <Stack gap="xs">
        <SelectField
          control={control}
          name="pouleId"
          label={t('admin.team.poule')}
          hint={poulesQuery.error ? translateError(t, poulesQuery.error) : undefined}
          choices={[{ value: null, label: t('admin.team.noPoule') }, ...pouleChoices]}
        />
        <Button
          label={t('standings.addPoule')}
          icon="plus"
          variant="soft"
          size="small"
          onPress={() => setIsAddingPoule(true)}
        />
      </Stack>
      {isAddingPoule && (
        <PouleSheet onSaved={selectNewPoule} onClose={() => setIsAddingPoule(false)} />
      )}
    </FormScreen>
  );
}
