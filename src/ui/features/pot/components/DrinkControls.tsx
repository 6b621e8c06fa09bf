import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listDrinks } from '@domain/pot';
import { maxDrinkUnits, type Pot } from '@stickside/contract';
import { Card, EmptyState, IconTile, Inline, ListRow, RowGroup } from '@ui/shared/components';
import { SetupEmptyState } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { DrinkButton } from './DrinkButton';
import { RoundSheet } from './RoundSheet';
import { TeamRoundSheet } from './TeamRoundSheet';

interface DrinkControlsProps {
  pot: Pot;
  onSetPrices: () => void;
}

export function DrinkControls({ pot, onSetPrices }: DrinkControlsProps): ReactNode {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<'round' | 'teamRound'>();
  const drinks = listDrinks(pot.prices);
  const [defaultDrink] = drinks;
  if (!defaultDrink) {
    return (
      <Card>
        <NoPrices pot={pot} onSetPrices={onSetPrices} />
      </Card>
    );
  }
  if (!pot.canLogDrink) return null;
  const sheetProps = { pot, defaultDrink, onClose: () => setSheetName(undefined) };
  return (
    <>
      <Inline wraps>
        {drinks.map(drink => (
          <DrinkButton key={drink.kind} teamId={pot.team.id} drink={drink} />
        ))}
      </Inline>
      <RowGroup>
        {pot.canManage && (
          <ListRow
            leading={<IconTile icon="format-list-checks" />}
            title={t('pot.teamRound.title')}
            subtitle={t('pot.teamRound.hint')}
            onPress={() => setSheetName('teamRound')}
          />
        )}
        <ListRow
          leading={<IconTile icon="account-group" tone="event" />}
          title={t('pot.round')}
          subtitle={
            pot.canManage ? t('pot.managerRoundHint') : t('pot.roundHint', { limit: maxDrinkUnits })
          }
          onPress={() => setSheetName('round')}
        />
      </RowGroup>
      {sheetName === 'round' && <RoundSheet {...sheetProps} />}
      {sheetName === 'teamRound' && <TeamRoundSheet {...sheetProps} />}
    </>
  );
}

function NoPrices({ pot, onSetPrices }: DrinkControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const stateProps = { icon: 'tag-outline', title: t('pot.noPrices') } as const;
  if (pot.canManage) {
    return (
      <EmptyState
        {...stateProps}
        message={t('pot.noPricesManagerHint')}
        action={{ label: t('pot.setPrices'), onPress: onSetPrices }}
      />
    );
  }
  const names = pot.members.flatMap(member => (member.isManager ? member.name : [])).join(', ');
  if (names) return <EmptyState {...stateProps} message={t('pot.noPricesHint', { names })} />;
  return (
    <SetupEmptyState
      {...stateProps}
      message={t('pot.noManagerHint')}
      adminMessage={t('pot.noManagerAdminHint')}
      adminAction={{
        label: t('pot.appointManager'),
        onPress: () => navigation.navigate('AdminTeam', { team: pot.team }),
      }}
    />
  );
}
