import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';

export function NoEntries(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="history" title={t('pot.noEntries')} message={t('pot.noEntriesHint')} />;
}
