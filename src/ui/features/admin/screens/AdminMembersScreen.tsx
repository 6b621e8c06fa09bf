import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { memberFilterSchema, type MemberFilter } from '@stickside/contract';
import { Caption, Stack } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';
import { useDebouncedSearch } from '@ui/shared/pickers';
import { spacing } from '@ui/shared/theme';

import { AdminList } from '../components/AdminList';
import { AdminMemberRow } from '../components/AdminMemberRow';
import { AppAdoptionCard } from '../components/AppAdoptionCard';
import { FilterChips } from '../components/FilterChips';
import { InviteAllButton } from '../components/InviteAllButton';
import { useAllMembersQuery } from '../hooks/memberQueries';

export function AdminMembersScreen({ navigation, route }: ScreenProps<'AdminMembers'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MemberFilter>(route.params?.filter ?? 'all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useAllMembersQuery({ search, filter });
  // The percentage and the invitations concern the whole club, so a search hides them.
  const clubSummary = search ? undefined : query.data;

  const chips = (
    <FilterChips
      label={t('invitations.filter')}
      choices={memberFilterSchema.options.map(value => ({
        value,
        label: `${t(`invitations.filters.${value}`)} ${query.data?.counts[value] ?? ''}`.trim(),
      }))}
      value={filter}
      onChange={setFilter}
    />
  );
  const listHeader = clubSummary && (
    <Stack style={styles.listHeader}>
      <AppAdoptionCard counts={clubSummary.counts} />
      {filter === 'noEmail' && clubSummary.counts.noEmail > 0 && (
        <Caption>{t('invitations.noEmailListHint')}</Caption>
      )}
    </Stack>
  );
  const inviteButton = filter === 'notOnApp' && clubSummary && clubSummary.counts.invitable > 0 && (
    <InviteAllButton
      invitableCount={clubSummary.counts.invitable}
      hasStoreLink={clubSummary.hasStoreLink}
    />
  );

  return (
    <AdminList
      title={t('admin.member.list')}
      importKind="members"
      addAction={{
        label: t('admin.member.add'),
        onPress: () => navigation.navigate('MemberForm', {}),
      }}
      search={{ value: searchText, onChange: setSearchText }}
      filter={{ value: `${filter} ${search ?? ''}`, control: chips }}
      query={query}
      ListHeaderComponent={listHeader}
      sections={[{ key: 'members', items: query.data?.items ?? [] }]}
      renderItem={member => <AdminMemberRow member={member} />}
      emptyState={
        filter === 'all' || query.data?.counts[filter] !== 0
          ? undefined
          : {
              icon: 'check-circle-outline',
              title: t(`invitations.empty.${filter}.title`),
              message: t(`invitations.empty.${filter}.message`),
              hasAddAction: false,
            }
      }
      footer={inviteButton}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.sm } });
