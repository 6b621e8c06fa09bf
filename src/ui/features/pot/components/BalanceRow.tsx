import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PotMember } from '@stickside/contract';
import { PersonRow } from '@ui/shared/components';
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
  const name = member.name ?? t('pot.deletedMember');
  return (
    <PersonRow
      person={{ name, photoUrl: member.photoUrl }}
      subtitle={joinDetails(
        isCurrentMember && t('common.you'),
        member.isManager && t('common.roles.manager'),
        member.hasLeft && t('pot.hasLeft'),
      )}
      trailing={<Balance cents={member.balanceCents} />}
      onPress={onPress}
    />
  );
}
