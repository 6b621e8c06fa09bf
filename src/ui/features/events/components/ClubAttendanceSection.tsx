import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@stickside/contract';
import { AttendanceSummary } from '@ui/shared/activities/detail';
import { ListRow, RowGroup, Section } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

/** The counts of a club event, and for an admin the link to the names. A guest gets neither. */
export function ClubAttendanceSection({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const navigation = useRootNavigation();
  if (!event.attendanceCounts) return null;
  return (
    <Section size="large" title={t('activityDetail.attendance')}>
      <RowGroup>
        <AttendanceSummary counts={event.attendanceCounts} />
        {member?.isAdmin && (
          <ListRow
            icon="account-group-outline"
            title={t('events.club.showNames')}
            subtitle={t('events.club.showNamesHint')}
            onPress={() => navigation.navigate('ClubEventAnswers', { id: event.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
