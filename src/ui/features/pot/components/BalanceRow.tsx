import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PotMember } from '@stickside/contract';
import { Avatar, ListRow } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { useCurrentMember } from '@ui/shared/runtime';

import { Balance } from './Balance';

interface BalanceRowProps {
  member: PotMember;
  onPress: (() => void) | undefined;
}

export function BalanceRow({ member, onPress }: BalanceRowProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === member.memberId;
  const { name, photoUrl } = member;
  return (
    <ListRow
      leading={<Avatar name={name ?? '?'} photoUrl={photoUrl} />}
      title={name ?? t('pot.deletedMember')}
      subtitle={joinDetails(
        isCurrentMember && t('common.you'),
        member.isManager && t('common.roles.manager'),
        member.hasLeft && name !== null && t('pot.hasLeft'),
      )}
      trailing={<Balance cents={member.balanceCents} />}
      onPress={onPress}
    />
  );
}
