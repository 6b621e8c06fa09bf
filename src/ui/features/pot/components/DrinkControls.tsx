import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listDrinks } from '@domain/pot';
import { maxDrinkUnits, type Pot } from '@stickside/contract';
import { Card, EmptyState, IconTile, Inline, ListRow } from '@ui/shared/components';

import { DrinkButton } from './DrinkButton';
import { RoundSheet } from './RoundSheet';

interface DrinkControlsProps {
  pot: Pot;
  onSetPrices: () => void;
}

export function DrinkControls({ pot, onSetPrices }: DrinkControlsProps): ReactNode {
  const { t } = useTranslation();
  const [isRoundOpen, setIsRoundOpen] = useState(false);
  const drinks = listDrinks(pot.prices);
  const [defaultDrink] = drinks;
  if (!defaultDrink) return <NoPrices pot={pot} onSetPrices={onSetPrices} />;
  if (!pot.canLogDrink) return null;
  return (
    <>
      <Inline wraps>
        {drinks.map(drink => (
          <DrinkButton key={drink.kind} teamId={pot.team.id} drink={drink} />
        ))}
      </Inline>
      <Card>
        <ListRow
          leading={<IconTile icon="account-group" tone="event" />}
          title={t('pot.round')}
          subtitle={
            pot.canManage ? t('pot.managerRoundHint') : t('pot.roundHint', { limit: maxDrinkUnits })
          }
          onPress={() => setIsRoundOpen(true)}
        />
      </Card>
      {isRoundOpen && (
        <RoundSheet pot={pot} defaultDrink={defaultDrink} onClose={() => setIsRoundOpen(false)} />
      )}
    </>
  );
}

function NoPrices({ pot, onSetPrices }: DrinkControlsProps): ReactNode {
  const { t } = useTranslation();
  const names = pot.members.flatMap(member => (member.isManager ? member.name : [])).join(', ');
  const memberHint = names ? t('pot.noPricesHint', { names }) : t('pot.noManagerHint');
  return (
    <Card>
      <EmptyState
        icon="tag-outline"
        title={t('pot.noPrices')}
        message={pot.canManage ? t('pot.noPricesManagerHint') : memberHint}
        action={pot.canManage ? { label: t('pot.setPrices'), onPress: onSetPrices } : undefined}
      />
    </Card>
  );
}
