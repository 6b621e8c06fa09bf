import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRosterGroup, type TeamMember } from '@stickside/contract';
import { EmptyState, PersonRow } from '@ui/shared/components';
import { type ListSection, QueryList } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { formatRoles } from '@ui/shared/teams/memberLabels';
import { useRosterQuery } from '@ui/shared/teams/rosterQueries';

const rosterGroups = ['player', 'staff', 'parent'] as const;

export function PlayersTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useRosterQuery(teamId);

  function buildSections(members: TeamMember[]): ListSection<TeamMember>[] {
    return rosterGroups.map(key => {
      const items = members.filter(member => getRosterGroup(member.roles) === key);
      return { key, title: t(`teams.rosterGroups.${key}`), detail: String(items.length), items };
    });
  }

  return (
    <QueryList
      query={query}
      sections={buildSections(query.data?.items ?? [])}
      renderItem={({ id, name, photoUrl, roles }) => (
        <PersonRow
          person={{ name, photoUrl }}
          subtitle={formatRoles(t, roles)}
          onPress={() => navigation.navigate('PlayerProfile', { id, name })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="account-group-outline"
          title={t('teams.noPlayers')}
          message={t('teams.noPlayersHint')}
        />
      }
    />
  );
}
