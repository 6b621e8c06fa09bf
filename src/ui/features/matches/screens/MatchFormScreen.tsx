import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { MatchForm } from '../components/form/MatchForm';

function MatchEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery('getMatch', { params: { id } });
  if (query.data) return <MatchForm match={query.data} />;
  return <PendingFormScreen title={t('activityDetail.match.edit')} query={query} />;
}

export function MatchFormScreen({ route }: ScreenProps<'MatchForm'>): ReactNode {
  const { id, ...defaults } = route.params;
  return id ? <MatchEditor id={id} /> : <MatchForm {...defaults} />;
}
