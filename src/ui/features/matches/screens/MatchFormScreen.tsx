import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { MatchForm } from '../components/form/MatchForm';

export function MatchFormScreen({ route }: ScreenProps<'MatchForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, ...defaults } = route.params;
  if (!id) return <MatchForm {...defaults} />;

  return (
    <FormLoader
      title={t('activityDetail.match.edit')}
      routeName="getMatch"
      input={{ params: { id } }}
    >
      {match => <MatchForm match={match} />}
    </FormLoader>
  );
}
