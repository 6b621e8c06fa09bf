import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { listDrinks, type Drink } from '@domain/pot';
import { potEntryBodySchema, type Pot } from '@stickside/contract';
import { ChoiceField, FormSheet, useZodForm } from '@ui/shared/forms';
import { useCurrentMember } from '@ui/shared/runtime';

import { useSubmitEntry } from '../hooks/entryQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';
import { PotMemberField } from './PotMemberField';
import { UnitStepper } from './UnitStepper';

const roundSchema = z
  .object(potEntryBodySchema.shape)
  .pick({ kind: true, units: true, memberId: true })
  .required();

export interface RoundSheetProps {
  pot: Pot;
  defaultDrink: Drink;
  onClose: () => void;
}

export function RoundSheet({ pot, defaultDrink, onClose }: RoundSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLogAction } = usePotFormatters();
  const submitEntry = useSubmitEntry(pot.team.id);
  const memberId = useCurrentMember().id;
  const form = useZodForm(roundSchema, { kind: defaultDrink.kind, units: 1, memberId });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: unitsField } = useController({ control, name: 'units' });
  const drinks = listDrinks(pot.prices);
  const selectedDrink = drinks.find(drink => drink.kind === kind) ?? defaultDrink;

  return (
    <FormSheet
      title={t('pot.round')}
      form={form}
      submitLabel={formatLogAction(selectedDrink, unitsField.value)}
      onSubmit={values => submitEntry({ ...values, expectedPriceCents: selectedDrink.priceCents })}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('pot.drink')}
        choices={drinks.map(drink => ({ value: drink.kind, label: t(`pot.${drink.kind}`) }))}
      />
      <UnitStepper value={unitsField.value} onChange={unitsField.onChange} />
      {pot.canManage && (
        <PotMemberField
          control={control}
          name="memberId"
          label={t('pot.payer')}
          members={pot.members.filter(member => !member.hasLeft)}
        />
      )}
    </FormSheet>
  );
}
