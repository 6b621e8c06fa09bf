import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@ui/shared/forms';
import { useSession } from '@ui/shared/runtime';

import { ClubSettingsForm } from '../components/ClubSettingsForm';

export function ClubSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useSession().club;
  return (
    <FormLoader
      title={t('admin.club.title')}
      routeName="getClubSettings"
      input={{ params: { id } }}
    >
      {settings => <ClubSettingsForm {...settings} />}
    </FormLoader>
  );
}
