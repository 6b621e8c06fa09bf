import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sponsorBodySchema } from '@stickside/contract';
import { ImageField } from '@ui/shared/files';
import { FormScreen, TextField, useZodForm } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { useSaveSponsorMutation } from '../hooks/sponsorQueries';

export function SponsorFormScreen({ route }: ScreenProps<'SponsorForm'>): ReactNode {
  const { sponsor } = route.params;
  const { t } = useTranslation();
  const saveMutation = useSaveSponsorMutation(sponsor?.id);
  const form = useZodForm(sponsorBodySchema, sponsor ?? { name: '', linkUrl: '', imageFileId: '' });
  return (
    <FormScreen
      form={form}
      title={t(sponsor ? 'sponsors.editTitle' : 'sponsors.newTitle')}
      onSubmit={saveMutation.mutateAsync}
    >
      <TextField control={form.control} name="name" kind="name" label={t('common.name')} />
      <TextField
        control={form.control}
        name="linkUrl"
        kind="url"
        label={t('sponsors.link')}
        placeholder="https://"
      />
      <ImageField
        isRequired
        control={form.control}
        name="imageFileId"
        purpose="sponsor"
        initialUrl={sponsor?.imageUrl}
        label={t('sponsors.banner')}
        hint={t('sponsors.bannerHint')}
      />
    </FormScreen>
  );
}
