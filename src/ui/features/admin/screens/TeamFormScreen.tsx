import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { getRouteQueryKey } from '@data/query/routeQueries';
import { pickChangedFields } from '@domain/activities/activityPlanning';
import { teamBodySchema, type RouteOutput, type TeamDetail } from '@stickside/contract';
import { useRouteMutation, useRouteQuery } from '@ui/shared/api';
import { ChipGroup, Stack } from '@ui/shared/components';
import { FormScreen, TextField, useZodForm } from '@ui/shared/forms';
import { translateError } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';
import { SelectField } from '@ui/shared/pickers';
import { useRuntime } from '@ui/shared/runtime';

import { useAllTeams } from '../hooks/useAllTeams';

const blankTeam = { name: '', shortName: '', category: '', pouleId: null };

export function TeamFormScreen({ navigation, route }: ScreenProps<'TeamForm'>): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { team } = route.params;
  const [id] = useState(team?.id ?? createId);
  const form = useZodForm(teamBodySchema, team ?? blankTeam);
  const { control } = form;
  const categoryField = useController({ control, name: 'category' }).field;
  const creation = useRouteMutation('createTeam', { onSuccess: cacheTeam });
  const update = useRouteMutation('updateTeam', { onSuccess: cacheTeam });

  const usedCategories = [...new Set(useAllTeams().data?.items.map(item => item.category))];
  const categories =
    usedCategories.length > 0 ? usedCategories : t('admin.team.defaultCategories').split(', ');
  const poulesQuery = useRouteQuery('listPoules', {});
  const pouleChoices =
    poulesQuery.data?.items.map(poule => ({ value: poule.id, label: poule.name })) ??
    (team?.pouleName ? [{ value: team.pouleId, label: team.pouleName }] : []);

  function cacheTeam(savedTeam: TeamDetail): void {
    queryClient.setQueryData<RouteOutput<'getTeamPlayers'>>(
      getRouteQueryKey('getTeamPlayers', { params: { id } }),
      players => ({ team: savedTeam, items: players?.items ?? [] }),
    );
  }

  return (
    <FormScreen
      title={t(team ? 'admin.team.edit' : 'admin.team.new')}
      form={form}
      onSubmit={body =>
        team
          ? update.mutateAsync({ params: { id }, body: pickChangedFields(team, body) })
          : creation.mutateAsync({ body: { ...body, id } })
      }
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
      <SelectField
        control={control}
        name="pouleId"
        label={t('admin.team.poule')}
        hint={poulesQuery.error ? translateError(t, poulesQuery.error) : t('admin.team.pouleHint')}
        choices={[{ value: null, label: t('admin.team.noPoule') }, ...pouleChoices]}
      />
    </FormScreen>
  );
}
