import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components';

export function CancelledTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="danger" icon="cancel" label={t('activities.cancelled')} />;
}
