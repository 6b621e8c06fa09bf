import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createAmountTextSchema,
  idSchema,
  maxDepositCents,
  potNoteSchema,
  type Pot,
} from '@stickside/contract';
import { ChoiceField, FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useSubmitEntry } from '../hooks/entryQueries';
import { PotMemberField } from './PotMemberField';

/** Sets the sign of `amountCents`, because the decimal keypad has no minus key. */
const directions = ['deposit', 'refund'] as const;

const depositSchema = z
  .object({
    direction: z.enum(directions),
    memberId: idSchema,
    amountCents: createAmountTextSchema(1, maxDepositCents),
    note: potNoteSchema,
  })
  .refine(({ direction, note }) => direction === 'deposit' || note, {
    path: ['note'],
    error: 'required',
  })
  .transform(({ direction, amountCents, ...entry }) => ({
    ...entry,
    kind: 'deposit' as const,
    amountCents: direction === 'refund' ? -amountCents : amountCents,
  }));

interface DepositSheetProps {
  pot: Pot;
  memberId?: string;
  onClose: () => void;
}

export function DepositSheet({ pot, memberId = '', onClose }: DepositSheetProps): ReactNode {
  const { t } = useTranslation();
  const submitEntry = useSubmitEntry(pot.team.id);
  const form = useZodForm(depositSchema, {
    direction: 'deposit',
    memberId,
    amountCents: '',
    note: '',
  });
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });
  return (
    <FormSheet title={t('pot.depositTitle')} form={form} onSubmit={submitEntry} onClose={onClose}>
      <ChoiceField
        control={control}
        name="direction"
        label={t('pot.depositKind')}
        hint={t(`pot.${direction}Hint`)}
        choices={directions.map(value => ({ value, label: t(`pot.${value}`) }))}
      />
      <PotMemberField
        control={control}
        name="memberId"
        label={t('pot.member')}
        members={pot.members}
      />
      <TextField control={control} name="amountCents" kind="decimal" label={t('pot.amount')} />
      <TextField control={control} name="note" label={t(`pot.${direction}Note`)} />
    </FormSheet>
  );
}
