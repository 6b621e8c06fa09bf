import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@domain/numberFormats';
import { contractBodySchema, decimalTextSchema, type Contract } from '@stickside/contract';
import { DocumentField } from '@ui/shared/files';
import { FormScreen, PendingFormScreen, TextField, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';
import { MemberField } from '@ui/shared/pickers';

import { useContractQuery, useSaveContractMutation } from '../hooks/contractQueries';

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

const contractFormSchema = contractBodySchema.extend({
  hoursPerWeek: decimalTextSchema.pipe(contractBodySchema.shape.hoursPerWeek),
});

function ContractForm({ contract }: { contract?: Contract }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveMutation = useSaveContractMutation(contract?.id);
  const form = useZodForm(contractFormSchema, {
    memberId: contract?.memberId ?? '',
    title: contract?.title ?? '',
    hoursPerWeek: contract ? formatDecimal(contract.hoursPerWeek, language) : '',
    fileId: contract?.document?.id ?? null,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(contract ? 'hours.editContract' : 'hours.addContract')}
      subtitle={contract?.hasHours ? contract.memberName : undefined}
      form={form}
      onSubmit={saveMutation.mutateAsync}
    >
      {!contract?.hasHours && (
        <MemberField
          control={control}
          name="memberId"
          label={t('hours.member')}
          knownMembers={contract && [{ id: contract.memberId, name: contract.memberName }]}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('hours.contractTitle')}
        hint={t('hours.contractTitleHint')}
      />
      <TextField
        control={control}
        name="hoursPerWeek"
        kind="decimal"
        label={t('hours.hoursPerWeek')}
        hint={contract && t('hours.hoursPerWeekHint')}
      />
      <DocumentField
        control={control}
        name="fileId"
        label={t('hours.document')}
        hint={t('hours.documentHint')}
        purpose="contract"
        initialFile={contract?.document}
      />
    </FormScreen>
  );
}
