import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberListItem } from '@stickside/contract';
import { usePagedRouteQuery } from '@ui/shared/api';
import { Avatar, Inline, ListRow, Tag } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';
import { useDebouncedValue } from '@ui/shared/pickers/useDebouncedValue';
import { TeamName } from '@ui/shared/teams/TeamName';

import { AdminList } from '../components/AdminList';

export function AdminMembersScreen({ navigation }: ScreenProps<'AdminMembers'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePagedRouteQuery(
    'listMembers',
    { query: { search, includeDeactivated: 'true' } },
    { keepsPreviousData: true },
  );

  function renderMember(member: MemberListItem): ReactNode {
    const teamNames = member.teams.map(({ id, name }) => (
      <TeamName key={id} teamId={id} name={name} variant="caption" />
    ));
    return (
      <ListRow
        leading={<Avatar name={member.name} photoUrl={member.photoUrl} />}
        title={member.name}
        subtitle={teamNames.length > 0 && <Inline wraps>{teamNames}</Inline>}
        trailing={
          <View>
            {member.isAdmin && <Tag label={t('admin.member.admin')} tone="primary" />}
            {member.status === 'deactivated' && <Tag label={t('admin.member.inactive')} />}
          </View>
        }
        onPress={() => navigation.navigate('AdminMember', { member })}
      />
    );
  }

  return (
    <AdminList
      title={t('admin.member.list')}
      importKind="members"
      addAction={{
        label: t('admin.member.add'),
        onPress: () => navigation.navigate('MemberForm', {}),
      }}
      search={{ value: searchText, onChange: setSearchText }}
      query={query}
      sections={[{ key: 'members', items: query.data?.items ?? [] }]}
      renderItem={renderMember}
    />
  );
}
