import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchMember } from '@stickside/contract';
import { PersonRow, RowSection, Tag } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import type { MatchSectionProps } from '../hooks/useMatchActions';

function MemberRow({ member }: { member: MatchMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, name, team } = member;
  const isUser = useSession().member?.id === id;
  return (
    <PersonRow
      person={member}
      subtitle={team && <TeamName teamId={team.id} name={team.name} variant="caption" />}
      trailing={isUser && <Tag tone="duty" label={t('common.you')} />}
      onPress={() => navigation.navigate('PlayerProfile', { id, name })}
    />
  );
}

/** For admins, referees and substitutes; the team sees its substitutes in the attendance list. */
export function SubstituteSection({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const { substitutes = [] } = match;
  if (substitutes.length === 0 && !actions.substitutes) return null;
  return (
    <RowSection
      title={t('matches.substitutes')}
      rows={substitutes.map(member => (
        <MemberRow key={member.id} member={member} />
      ))}
      emptyIcon="account-switch-outline"
      emptyMessage={t('matches.noSubstitutes')}
      action={actions.substitutes}
    />
  );
}
