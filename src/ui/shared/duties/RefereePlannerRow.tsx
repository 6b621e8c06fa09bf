import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../components';
import { useRootNavigation } from '../navigation';

export function RefereePlannerRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="whistle-outline"
      title={t('matches.referees')}
      subtitle={t('referees.planner.hint')}
      onPress={() => navigation.navigate('RefereePlanner')}
    />
  );
}
