import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberListItem } from '@stickside/contract';
import { Button, Card, ListRow, PersonRow } from '@ui/shared/components';
import { ListSpinner } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { TeamNameList } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

import type { MemberSearch } from '../hooks/useMemberSearch';

export function MemberResultRow({ member }: { member: MemberListItem }): ReactNode {
  const navigation = useRootNavigation();
  const { id, name, teams } = member;
  return (
    <PersonRow
      person={member}
      subtitle={<TeamNameList teams={teams} />}
      onPress={() => navigation.navigate('PlayerProfile', { id, name })}
    />
  );
}

/** The footer of the results, while members are loading or could not be loaded. */
export function MemberSearchStatus({ query, status }: MemberSearch): ReactNode {
  const { t } = useTranslation();
  if (status === 'pending' || query.isFetchingNextPage) return <ListSpinner />;
  if (status !== 'offline' && status !== 'error') return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        title={t(`teams.memberSearch.${status}`)}
        action={
          status === 'error' && (
            <Button
              label={t('common.retry')}
              variant="soft"
              size="small"
              onPress={() => void query.refetch()}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
