import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamReference } from '@stickside/contract';
import { Button, ListRow, RowGroup, Section } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { DetailScreen, MenuButton } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { usePotQuery } from '../hooks/potQueries';
import { BalanceRow } from './BalanceRow';
import { DepositSheet } from './DepositSheet';
import { DrinkControls } from './DrinkControls';
import { EntryRow } from './EntryRow';
import { NoEntries } from './NoEntries';
import { PotHero } from './PotHero';
import { PricesSheet } from './PricesSheet';
import { UnconfirmedEntries } from './UnconfirmedEntries';

export function TeamPot({ team }: { team: TeamReference }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = usePotQuery(team.id);
  const [sheet, setSheet] = useState<{ name: 'prices' | 'deposit'; memberId?: string }>();
  const closeSheet = (): void => setSheet(undefined);
  const openPrices = (): void => setSheet({ name: 'prices' });
  const openDeposit = (memberId?: string): void => setSheet({ name: 'deposit', memberId });
  const openHistory = (): void => navigation.navigate('PotHistory', { team });

  return (
    <DetailScreen
      title={t('pot.title')}
      scrolledTitle={joinDetails(t('pot.title'), team.name)}
      query={query}
      hero={<PotHero team={team} pot={query.data} />}
      action={
        <MenuButton
          color="onHero"
          title={t('pot.title')}
          actions={[
            { label: t('pot.history'), icon: 'history', onPress: openHistory },
            query.data?.canManage && {
              label: t('pot.setPrices'),
              icon: 'tag-outline',
              onPress: openPrices,
            },
          ]}
        />
      }
    >
      {pot => (
        <>
          <DrinkControls pot={pot} onSetPrices={openPrices} />
          <UnconfirmedEntries pot={pot} />
          <Section
            title={t('pot.latest')}
            size="large"
            action={
              pot.canManage && (
                <Button
                  label={t('pot.addDeposit')}
                  icon="plus"
                  variant="soft"
                  size="small"
                  onPress={openDeposit}
                />
              )
            }
          >
            <RowGroup>
              {pot.latestEntries.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
              {pot.latestEntries.length === 0 && <NoEntries />}
              {pot.hasMoreEntries && <ListRow title={t('pot.fullHistory')} onPress={openHistory} />}
            </RowGroup>
          </Section>
          <Section title={t('pot.balances')} size="large">
            <RowGroup>
              {pot.members.map(member => (
                <BalanceRow
                  key={member.memberId}
                  member={member}
                  onPress={pot.canManage ? () => openDeposit(member.memberId) : undefined}
                />
              ))}
            </RowGroup>
          </Section>
          {sheet?.name === 'prices' && <PricesSheet pot={pot} onClose={closeSheet} />}
          {sheet?.name === 'deposit' && (
            <DepositSheet pot={pot} memberId={sheet.memberId} onClose={closeSheet} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
