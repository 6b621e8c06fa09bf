import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@domain/pickChangedFields';
import { clubBodySchema, clubSchema, type RouteOutput } from '@stickside/contract';
import { useRouteMutation, useSetRouteData } from '@ui/shared/api';
import { Section } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { ImageField } from '@ui/shared/files';
import { FormScreen, TextField, ToggleField, useZodForm } from '@ui/shared/forms';
import { SelectField } from '@ui/shared/pickers';
import { useRuntime } from '@ui/shared/runtime';

const moduleNames = ['chat', 'hours', 'food'] as const;

export function ClubSettingsForm({
  timeZones,
  ...loadedSettings
}: RouteOutput<'getClubSettings'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const setRouteData = useSetRouteData();
  const { showToast } = useToast();
  // A refetch during editing must not turn another admin's change into one of this form.
  const [settings] = useState(loadedSettings);
  const params = { id: settings.id };
  const form = useZodForm(clubBodySchema, {
    ...settings,
    foodVideoId: settings.foodVideoId && `https://youtu.be/${settings.foodVideoId}`,
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const hasFoodModule = useWatch({ control, name: 'modules.food' });
  // An invalid field stays visible while its module is off, because it prevents saving.
  const showsFoodFields = [hasFoodModule, errors.foodOrderingUrl, errors.foodVideoId].some(Boolean);
  const update = useRouteMutation('updateClub', {
    onSuccess(club) {
      session.refresh({ club: clubSchema.parse(club) });
      setRouteData(
        'getClubSettings',
        { params },
        {
          ...club,
          timeZones,
        },
      );
      showToast({ message: t('common.saved') });
    },
  });
  const timeZoneChoices = [...new Set([settings.timeZone, ...timeZones])].map(value => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

  return (
    <FormScreen
      title={t('admin.club.title')}
      form={form}
      onSubmit={values => update.mutateAsync({ params, body: pickChangedFields(settings, values) })}
    >
      <TextField control={control} name="name" label={t('common.name')} kind="name" />
      <TextField
        control={control}
        name="shortName"
        label={t('admin.shortName')}
        hint={t('admin.club.shortNameHint')}
        kind="name"
      />
      <TextField control={control} name="address" label={t('pickers.address')} kind="name" />
      <ImageField
        control={control}
        name="logoFileId"
        label={t('admin.club.logo')}
        purpose="logo"
        initialUrl={settings.logoUrl}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('admin.club.timeZone')}
        hint={t('admin.club.timeZoneHint')}
        choices={timeZoneChoices}
      />
      <TextField
        control={control}
        name="privacyPolicyUrl"
        label={t('admin.club.privacyPolicy')}
        placeholder="https://"
        kind="url"
      />
      <Section title={t('admin.club.modules')}>
        {moduleNames.map(name => (
          <ToggleField
            key={name}
            control={control}
            name={`modules.${name}`}
            label={t(`admin.club.${name}`)}
            hint={t(`admin.club.${name}Hint`)}
          />
        ))}
      </Section>
      {showsFoodFields &&
        (['foodOrderingUrl', 'foodVideoId'] as const).map(name => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.club.${name}`)}
            placeholder="https://"
            kind="url"
          />
        ))}
    </FormScreen>
  );
}
