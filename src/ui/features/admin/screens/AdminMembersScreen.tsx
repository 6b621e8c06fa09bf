import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberListItem } from '@stickside/contract';
import { PersonRow, Tag } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';
import { useDebouncedSearch } from '@ui/shared/pickers';
import { TeamNameList } from '@ui/shared/teams/TeamName';

import { AdminList } from '../components/AdminList';
import { useAllMembersQuery } from '../hooks/memberQueries';

export function AdminMembersScreen({ navigation }: ScreenProps<'AdminMembers'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useAllMembersQuery(search);

  function renderMember(member: MemberListItem): ReactNode {
    return (
      <PersonRow
        person={member}
        subtitle={<TeamNameList teams={member.teams} />}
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
