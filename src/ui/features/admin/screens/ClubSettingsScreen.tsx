import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  clubBodySchema,
  clubModulesSchema,
  isOrderingUrlAllowed,
  type RouteOutput,
} from '@stickside/contract';
import { Section } from '@ui/shared/components';
import { ImageField } from '@ui/shared/files';
import {
  FormScreen,
  PendingFormScreen,
  TextField,
  ToggleField,
  useZodForm,
} from '@ui/shared/forms';
import { SelectField } from '@ui/shared/pickers';

import { useClubSettingsQuery, useUpdateClubMutation } from '../hooks/clubQueries';

const moduleNames = ['chat', 'hours', 'food'] as const;

/** Each module is a top-level field, so that only a changed one is sent. */
const formSchema = clubBodySchema.omit({ modules: true }).extend(clubModulesSchema.shape);

function ClubSettingsForm({ timeZones, ...settings }: RouteOutput<'getClubSettings'>): ReactNode {
  const { t } = useTranslation();
  const params = { id: settings.id };
  const [initialOrderingUrl] = useState(settings.foodOrderingUrl);
  const schema = formSchema.refine(
    values => isOrderingUrlAllowed(values.foodOrderingUrl, initialOrderingUrl),
    { path: ['foodOrderingUrl'], error: 'insecureUrl' },
  );
  const form = useZodForm(schema, {
    ...settings,
    ...settings.modules,
    foodVideoId: settings.foodVideoId && `https://youtu.be/${settings.foodVideoId}`,
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const hasFoodModule = useWatch({ control, name: 'food' });
  const orderingUrl = useWatch({ control, name: 'foodOrderingUrl' });
  const hasInsecureSavedUrl =
    orderingUrl === initialOrderingUrl && !isOrderingUrlAllowed(orderingUrl);
  // An invalid field stays visible while its module is off, because it prevents saving.
  const showsFoodFields = [hasFoodModule, errors.foodOrderingUrl, errors.foodVideoId].some(Boolean);
  const updateMutation = useUpdateClubMutation();
  const timeZoneChoices = [...new Set([settings.timeZone, ...timeZones])].map(value => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

  return (
    <FormScreen
      title={t('admin.club.title')}
      form={form}
      onSubmit={(_values, { chat, hours, food, ...changes }) => {
        const modules = (chat ?? hours ?? food) === undefined ? undefined : { chat, hours, food };
        return updateMutation.mutateAsync({ params, body: { ...changes, modules } });
      }}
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
            name={name}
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
            hint={
              name === 'foodOrderingUrl' && hasInsecureSavedUrl
                ? t('validation.insecureUrl')
                : undefined
            }
            placeholder="https://"
            kind="url"
          />
        ))}
    </FormScreen>
  );
}

export function ClubSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useClubSettingsQuery();
  if (!query.data) return <PendingFormScreen title={t('admin.club.title')} query={query} />;
  return <ClubSettingsForm {...query.data} />;
}
