import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { MatchForm } from '../components/form/MatchForm';
import { useMatchQuery } from '../hooks/matchQueries';

function MatchEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMatchQuery(id);
  if (!query.data)
    return <PendingFormScreen title={t('activityDetail.match.edit')} query={query} />;
  return <MatchForm match={query.data} />;
}

export function MatchFormScreen({ route }: ScreenProps<'MatchForm'>): ReactNode {
  const { id, ...defaults } = route.params;
  return id ? <MatchEditor id={id} /> : <MatchForm {...defaults} />;
}
