import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { NewsForm } from '../components/NewsForm';

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  if (!id) return <NewsForm />;

  return (
    <FormLoader title={t('news.editTitle')} routeName="getNewsItem" input={{ params: { id } }}>
      {item => <NewsForm item={item} />}
    </FormLoader>
  );
}
