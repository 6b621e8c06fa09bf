import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PotMember } from '@stickside/contract';
import { IconTile, ListRow, PersonRow } from '@ui/shared/components';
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
  const rowProps = { trailing: <Balance cents={member.balanceCents} />, onPress };
  if (name === null) {
    const tile = <IconTile icon="account-off-outline" tone="neutral" />;
    return <ListRow {...rowProps} leading={tile} title={t('pot.deletedMember')} />;
  }
  return (
    <PersonRow
      {...rowProps}
      person={{ name, photoUrl }}
      subtitle={joinDetails(
        isCurrentMember && t('common.you'),
        member.isManager && t('common.roles.manager'),
        member.hasLeft && t('pot.hasLeft'),
      )}
    />
  );
}
