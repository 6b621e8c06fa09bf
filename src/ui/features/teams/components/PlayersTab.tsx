import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { compareByName, getRosterGroup, type TeamMember } from '@stickside/contract';
import { QueryList, type ListSection } from '@ui/shared/layout';
import { NoPlayersState } from '@ui/shared/teams/NoPlayersState';
import { useRosterQuery } from '@ui/shared/teams/rosterQueries';

import { RosterRow } from './RosterRow';
import { SquadSettings } from './SquadSettings';

const rosterGroups = ['player', 'staff', 'parent'] as const;

/** Members without a shirt number come last. */
function compareByShirtNumber(first: TeamMember, second: TeamMember): number {
  const getSortKey = ({ shirtNumber }: TeamMember): number =>
    shirtNumber ?? Number.MAX_SAFE_INTEGER;
  return getSortKey(first) - getSortKey(second) || compareByName(first, second);
}

export function PlayersTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRosterQuery(teamId);
  const team = query.data?.team;
  const members = [...(query.data?.items ?? [])].sort(compareByShirtNumber);
  const hasShirtNumbers = members.some(({ shirtNumber }) => shirtNumber !== undefined);
  const sections = rosterGroups.map((key): ListSection<TeamMember> => {
    const items = members.filter(member => getRosterGroup(member.roles) === key);
    return { key, title: t(`teams.rosterGroups.${key}`), detail: String(items.length), items };
  });

  return (
    <QueryList
      query={query}
      sections={sections}
      renderItem={member => <RosterRow member={member} hasNumberColumn={hasShirtNumbers} />}
      ListHeaderComponent={query.data && <SquadSettings {...query.data} />}
      ListEmptyComponent={team && <NoPlayersState team={team} />}
    />
  );
}
