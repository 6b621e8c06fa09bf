import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@stickside/contract';
import { IconTile, ListRow, type IconName } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import type { Tone } from '@ui/shared/theme';

const tilesByAction: Record<AuditEntry['action'], { icon: IconName; tone: Tone }> = {
  emailChanged: { icon: 'email-edit-outline', tone: 'duty' },
  emailRemoved: { icon: 'email-remove-outline', tone: 'danger' },
  phoneChanged: { icon: 'phone-outline', tone: 'neutral' },
  adminGranted: { icon: 'shield-account-outline', tone: 'duty' },
  adminRevoked: { icon: 'shield-off-outline', tone: 'danger' },
  coordinatorGranted: { icon: 'whistle', tone: 'duty' },
  coordinatorRevoked: { icon: 'whistle-outline', tone: 'danger' },
  parentLinked: { icon: 'link-variant', tone: 'primary' },
  parentUnlinked: { icon: 'link-variant-off', tone: 'danger' },
  roleAdded: { icon: 'account-multiple-plus-outline', tone: 'primary' },
  roleEnded: { icon: 'account-multiple-minus-outline', tone: 'danger' },
  memberCreated: { icon: 'account-plus-outline', tone: 'primary' },
  memberRenamed: { icon: 'account-edit-outline', tone: 'neutral' },
  memberInvited: { icon: 'email-fast-outline', tone: 'primary' },
  membersInvited: { icon: 'email-fast-outline', tone: 'primary' },
  memberSignedOut: { icon: 'logout', tone: 'neutral' },
  memberDeactivated: { icon: 'account-off-outline', tone: 'danger' },
  memberReactivated: { icon: 'account-check-outline', tone: 'primary' },
  memberAnonymized: { icon: 'incognito', tone: 'danger' },
  memberDeleted: { icon: 'trash-can-outline', tone: 'danger' },
  membersImported: { icon: 'tray-arrow-up', tone: 'training' },
  matchesImported: { icon: 'tray-arrow-up', tone: 'training' },
  pouleImported: { icon: 'tray-arrow-up', tone: 'training' },
};

/** Opens the entry's member, unless their account is deleted. */
export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useRootNavigation();
  const { action, memberId, memberName, role, rowCount } = entry;
  const deletedName = t('auditLog.deletedMember');
  const isOwnDeletion = action === 'memberAnonymized' && memberId === entry.actorId;
  const isImportedRow = entry.isImport && rowCount === undefined;
  const member = memberId && memberName && { id: memberId, name: memberName, photoUrl: null };
  return (
    <ListRow
      leading={<IconTile {...tilesByAction[action]} />}
      title={t(`auditLog.actions.${isOwnDeletion ? 'ownAccountDeleted' : action}`, {
        member: memberName ?? deletedName,
        parent: entry.parentName ?? deletedName,
        role: role && t(`common.roles.${role}`),
        team: entry.teamName,
        rowCount,
      })}
      subtitle={joinDetails(
        t(isImportedRow ? 'auditLog.importActor' : 'auditLog.actor', {
          name: entry.actorName ?? deletedName,
        }),
        formatTime(entry.createdAt),
        entry.isImport && rowCount !== undefined && t('auditLog.rows', { count: rowCount }),
      )}
      onPress={member ? () => navigation.navigate('AdminMember', { member }) : undefined}
    />
  );
}
