import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminOverview } from '@stickside/contract';
import { AddButton, ListRow, RowGroup, Section } from '@ui/shared/components';
import { RefereePlannerRow } from '@ui/shared/duties/RefereePlannerRow';
import { ReportedMessagesRow } from '@ui/shared/messages/ReportedMessagesRow';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

export function AdminMenu({ overview }: { overview: AdminOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { modules } = useSession().club;
  return (
    <>
      <Section title={t('admin.menu.people')}>
        <RowGroup>
          <ListRow
            icon="account-outline"
            title={t('admin.member.list')}
            trailing={String(overview.memberCount)}
            onPress={() => navigation.navigate('AdminMembers')}
          />
          <ListRow
            icon="account-group-outline"
            title={t('admin.team.list')}
            trailing={String(overview.teamCount)}
            onPress={() => navigation.navigate('AdminTeams')}
          />
          {modules.hours && (
            <ListRow
              icon="file-document-outline"
              title={t('admin.menu.contracts')}
              onPress={() => navigation.navigate('Contracts', { scope: 'all' })}
            />
          )}
          {modules.chat && <ReportedMessagesRow count={overview.reportedMessageCount} />}
          <ListRow
            icon="history"
            title={t('auditLog.title')}
            subtitle={t('auditLog.hint')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </RowGroup>
      </Section>
      <Section title={t('admin.menu.schedule')}>
        <RowGroup>
          <ListRow
            icon="stick-and-ball"
            title={t('admin.match.list')}
            onPress={() => navigation.navigate('AdminMatches')}
          />
          <RefereePlannerRow />
          <ListRow
            icon="traffic-cone"
            title={t('admin.menu.trainings')}
            subtitle={t('admin.menu.trainingsHint')}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Club', params: { tab: 'trainings' } })
            }
            action={
              <AddButton
                label={t('admin.menu.addTraining')}
                onPress={() => navigation.navigate('TrainingForm', {})}
              />
            }
          />
          <ListRow
            icon="party-popper"
            title={t('club.filters.events')}
            subtitle={t('events.club.menuHint')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Club',
                params: { tab: 'agenda', filter: 'events' },
              })
            }
            action={
              <AddButton
                label={t('events.club.add')}
                onPress={() => navigation.navigate('EventForm', { teamId: null })}
              />
            }
          />
          <ListRow
            icon="snowflake"
            title={t('admin.cancellation.title')}
            subtitle={t('admin.cancellation.hint')}
            onPress={() => navigation.navigate('CancelActivities')}
          />
          <ListRow
            icon="format-list-numbered"
            title={t('admin.menu.poules')}
            onPress={() => navigation.navigate('Poules')}
          />
        </RowGroup>
      </Section>
      <Section title={t('common.tabs.Club')}>
        <RowGroup>
          <ListRow
            icon="newspaper-variant-outline"
            title={t('common.tabs.News')}
            subtitle={t('admin.menu.newsHint')}
            onPress={() => navigation.popTo('Tabs', { screen: 'News' })}
            action={
              <AddButton
                label={t('admin.menu.addNews')}
                onPress={() => navigation.navigate('NewsForm', {})}
              />
            }
          />
          <ListRow
            icon="handshake-outline"
            title={t('admin.menu.sponsors')}
            onPress={() => navigation.navigate('Sponsors')}
          />
          <ListRow
            icon="map-marker-outline"
            title={t('admin.location.list')}
            trailing={String(overview.locationCount)}
            onPress={() => navigation.navigate('AdminLocations')}
          />
          <ListRow
            icon="cog-outline"
            title={t('admin.club.title')}
            onPress={() => navigation.navigate('ClubSettings')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
