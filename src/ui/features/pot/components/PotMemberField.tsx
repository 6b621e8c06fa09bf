import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { compareNames, type PotMember } from '@stickside/contract';
import type { FieldProps } from '@ui/shared/forms';
import { SelectField } from '@ui/shared/pickers';

export function PotMemberField<Values extends FieldValues>({
  members,
  ...fieldProps
}: FieldProps<Values, string | null | undefined> & { members: PotMember[] }): ReactNode {
  const { t } = useTranslation();
  const choices = members
    .map(({ memberId, name }) => ({ value: memberId, label: name ?? t('pot.deletedMember') }))
    .sort((first, second) => compareNames(first.label, second.label));
  return <SelectField {...fieldProps} choices={choices} />;
}
