import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingFormScreen } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';

import { ContractForm } from '../components/ContractForm';
import { useContractQuery } from '../hooks/useContractQuery';

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>): ReactNode {
  const { id } = route.params;
  return id ? <ContractEditor id={id} /> : <ContractForm />;
}

function ContractEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useContractQuery(id);
  if (query.data) return <ContractForm contract={query.data} />;
  return <PendingFormScreen title={t('hours.editContract')} query={query} />;
}
