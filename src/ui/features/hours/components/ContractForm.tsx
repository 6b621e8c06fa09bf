import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@domain/numberFormats';
import { contractBodySchema, decimalTextSchema, type Contract } from '@stickside/contract';
import { useCreateOrUpdate } from '@ui/shared/api';
import { DocumentField } from '@ui/shared/files';
import { FormScreen, TextField, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';
import { MemberField } from '@ui/shared/pickers';

const contractFormSchema = contractBodySchema.extend({
  hoursPerWeek: decimalTextSchema.pipe(contractBodySchema.shape.hoursPerWeek),
});

export function ContractForm({ contract }: { contract?: Contract }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveContract = useCreateOrUpdate('createContract', { id: contract?.id });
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
      onSubmit={saveContract}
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
