import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canPlanReferees } from '@stickside/contract';
import { ListRow, RowGroup, Section } from '@ui/shared/components';
import { RefereePlannerRow } from '@ui/shared/duties/RefereePlannerRow';
import { ReportedMessagesRow } from '@ui/shared/messages/ReportedMessagesRow';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

import { useReportedMessageCount } from '../hooks/moreQueries';
import { MessagesRow } from './MessagesRow';

export function ClubSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { club, member } = useSession();
  const reportedMessageCount = useReportedMessageCount();
  return (
    <Section title={t('common.tabs.Club')}>
      <RowGroup>
        <ListRow
          icon="earth"
          title={t('more.nationalNews')}
          onPress={() => navigation.navigate('NationalNews')}
        />
        {member && club.modules.chat && <MessagesRow />}
        {member && club.modules.hours && (
          <ListRow
            icon="clock-outline"
            title={t('more.hours')}
            onPress={() => navigation.navigate('Contracts', { scope: 'own' })}
          />
        )}
        {member && club.modules.food && (
          <ListRow
            icon="silverware-fork-knife"
            title={t('more.food')}
            onPress={() => navigation.navigate('Food')}
          />
        )}
      </RowGroup>
      <RowGroup>
        {member?.isAdmin && (
          <ListRow
            icon="cog-outline"
            title={t('more.admin')}
            onPress={() => navigation.navigate('Admin')}
          />
        )}
        {member && canPlanReferees(member) && <RefereePlannerRow />}
        {reportedMessageCount > 0 && <ReportedMessagesRow count={reportedMessageCount} />}
      </RowGroup>
    </Section>
  );
}
