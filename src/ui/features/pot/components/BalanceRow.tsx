import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PotMember } from '@stickside/contract';
import { Avatar, ListRow, Typography } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { useCurrentMember } from '@ui/shared/runtime';

import { usePotFormatters } from '../hooks/usePotFormatters';

export function Balance({ cents }: { cents: number }): ReactNode {
  const { formatAmount } = usePotFormatters();
  const signColor = cents < 0 ? 'absent' : 'present';
  return (
    <Typography weight="medium" color={cents === 0 ? 'textMuted' : signColor}>
      {formatAmount(cents)}
    </Typography>
  );
}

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
