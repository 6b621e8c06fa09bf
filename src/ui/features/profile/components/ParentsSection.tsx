import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@stickside/contract';
import { Caption, PersonRow, RowGroup, Section } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { usePrincipal } from '@ui/shared/runtime';

export function ParentsSection({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { memberId } = usePrincipal();
  const { parents = [] } = profile;
  if (parents.length === 0) return null;
  const isOwnFamily = [profile, ...parents].some(({ id }) => id === memberId);
  return (
    <Section title={t('profile.parents')} size="large">
      <RowGroup>
        {parents.map(parent => (
          <PersonRow
            key={parent.id}
            person={parent}
            onPress={() => navigation.push('PlayerProfile', { id: parent.id, name: parent.name })}
          />
        ))}
      </RowGroup>
      {isOwnFamily && <Caption>{t('profile.parentsHint')}</Caption>}
    </Section>
  );
}
