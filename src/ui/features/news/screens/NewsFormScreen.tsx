import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { NewsForm } from '../components/NewsForm';

function EditNewsForm({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const itemQuery = useRouteQuery('getNewsItem', { params: { id } });
  if (itemQuery.data) return <NewsForm item={itemQuery.data} />;
  return <PendingFormScreen title={t('news.editTitle')} query={itemQuery} />;
}

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>): ReactNode {
  return route.params.id ? <EditNewsForm id={route.params.id} /> : <NewsForm />;
}
