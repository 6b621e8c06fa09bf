import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { calculateTotalCents, listDrinks } from '@domain/pot';
import { addUnits, applyPrices, groupRoundMembers } from '@domain/potRound';
import { potRoundBodySchema, type Pot } from '@stickside/contract';
import { ChipGroup } from '@ui/shared/components';
import { FormSheet, useZodForm } from '@ui/shared/forms';
import { joinDetails } from '@ui/shared/i18n';

import { useSubmitEntry } from '../hooks/entryQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';
import type { RoundSheetProps } from './RoundSheet';
import { TeamRoundSection } from './TeamRoundSection';

const formSchema = potRoundBodySchema.pick({ drinks: true });

/** Logs drinks for several members in one request. The steppers edit the selected kind of drink. */
export function TeamRoundSheet({ pot, defaultDrink, onClose }: RoundSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatEntry } = usePotFormatters();
  const submitEntry = useSubmitEntry(pot.team.id);
  const form = useZodForm(formSchema, { drinks: [] });
  const { field } = useController({ control: form.control, name: 'drinks' });
  const [selectedKind, setSelectedKind] = useState(defaultDrink.kind);
  // Taken at the first edit, so that a refetch of `pot` neither moves nor removes a row or a chip.
  const [snapshot, setSnapshot] = useState<Pot>();
  const listedPot = snapshot ?? pot;
  const { present, others } = groupRoundMembers(listedPot);
  const offeredDrinks = listDrinks({
    beerCents: pot.prices.beerCents ?? listedPot.prices.beerCents,
    lemonadeCents: pot.prices.lemonadeCents ?? listedPot.prices.lemonadeCents,
  });
  const selectedDrink = offeredDrinks.find(drink => drink.kind === selectedKind) ?? defaultDrink;
  const drinks = applyPrices(field.value, pot.prices);

  function changeUnits(memberIds: string[], unitChange: number): void {
    setSnapshot(listedPot);
    field.onChange(addUnits(form.getValues('drinks'), selectedDrink, memberIds, unitChange));
  }

  async function saveRound(): Promise<void> {
    try {
      await submitEntry({ drinks });
    } catch (error) {
      if (hasErrorCode(error, 'notPotMember')) {
        const { memberIds = [] } = error.details;
        field.onChange(
          form.getValues('drinks').filter(drink => !memberIds.includes(drink.memberId)),
        );
      }
      throw error;
    }
  }

  const sectionProps = { pot, drinks, kind: selectedDrink.kind, onChange: changeUnits };
  const isEmpty = drinks.length === 0;
  return (
    <FormSheet
      title={t('pot.teamRound.title')}
      form={form}
      header={
        <ChipGroup
          isScrollable
          label={t('pot.drink')}
          choices={offeredDrinks.map(({ kind, priceCents }) => ({
            value: kind,
            label: joinDetails(t(`pot.${kind}`), formatAmount(priceCents)),
          }))}
          value={selectedDrink.kind}
          onChange={setSelectedKind}
        />
      }
      submitHint={
        isEmpty
          ? t('pot.teamRound.empty')
          : joinDetails(formatEntry({ drinks }), formatAmount(calculateTotalCents({ drinks })))
      }
      isSubmitDisabled={isEmpty}
      isFullHeight
      onSubmit={saveRound}
      onClose={onClose}
    >
      <TeamRoundSection
        {...sectionProps}
        title={t('pot.teamRound.present')}
        members={present}
        hasAddAll
      />
      <TeamRoundSection
        {...sectionProps}
        title={present.length > 0 ? t('pot.teamRound.others') : pot.team.name}
        members={others}
        hasAddAll={present.length === 0}
      />
    </FormSheet>
  );
}
