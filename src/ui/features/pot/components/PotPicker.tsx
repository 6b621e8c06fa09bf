import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption, IconTile, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { DetailScreen, SetupEmptyState } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import { usePotsQuery } from '../hooks/potQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';
import { Balance } from './BalanceRow';

export function PotPicker(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useCurrentMember();
  const { formatOwnBalance } = usePotFormatters();
  const query = usePotsQuery();
  return (
    <DetailScreen
      title={t('pot.title')}
      query={query}
      hero={
        <Typography variant="title" color="onHero">
          {t('pot.chooseTeam')}
        </Typography>
      }
    >
      {({ items }) =>
        items.length === 0 ? (
          <SetupEmptyState
            icon="piggy-bank-outline"
            title={t('pot.noPots')}
            message={t('pot.noPotsHint')}
            adminMessage={t('pot.noPotsAdminHint')}
            adminAction={{
              label: t('admin.roles.addToTeam'),
              onPress: () => navigation.navigate('AdminMember', { member }),
            }}
          />
        ) : (
          <RowGroup>
            {items.map(({ team, balanceCents, ownBalanceCents }) => (
              <ListRow
                key={team.id}
                leading={<IconTile icon="piggy-bank-outline" />}
                title={<TeamName teamId={team.id} name={team.name} />}
                subtitle={formatOwnBalance(ownBalanceCents)}
                trailing={
                  <View style={styles.total}>
                    <Balance cents={balanceCents} />
                    <Caption>{t('pot.total')}</Caption>
                  </View>
                }
                onPress={() => navigation.push('Pot', { team })}
              />
            ))}
          </RowGroup>
        )
      }
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'flex-end' } });
