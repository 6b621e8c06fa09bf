import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdminMember } from '@stickside/contract';
import { PersonRow, Stack, Tag } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import { getParentLabel } from '@ui/shared/teams/memberLabels';
import { TeamNameList } from '@ui/shared/teams/TeamName';

export function AdminMemberRow({ member }: { member: AdminMember }): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const navigation = useRootNavigation();
  const { teams, childNames, appStatus } = member;
  return (
    <PersonRow
      person={member}
      subtitle={teams.length > 0 ? <TeamNameList teams={teams} /> : getParentLabel(t, childNames)}
      trailing={
        <Stack gap="xs" style={styles.tags}>
          {member.isAdmin && <Tag label={t('admin.member.admin')} tone="primary" />}
          {member.status === 'deactivated' && <Tag label={t('admin.member.inactive')} />}
          {appStatus?.hasEmail === false && (
            <Tag label={t('invitations.filters.noEmail')} tone="duty" />
          )}
          {appStatus?.invitedAt !== undefined && (
            <Tag
              label={t('invitations.invitedTag', {
                date: formatPattern(appStatus.invitedAt, 'D MMM'),
              })}
            />
          )}
        </Stack>
      }
      onPress={() => navigation.navigate('AdminMember', { member })}
    />
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', maxWidth: '42%' } });
