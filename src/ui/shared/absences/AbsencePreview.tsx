import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AbsenceGroup } from '@domain/absences/absenceGroups';
import {
  getFirstName,
  type AbsenceChange,
  type AbsencePeriodInput,
  type CurrentMember,
} from '@stickside/contract';

import { Icon, ListRow, Typography } from '../components';
import { useFormatters } from '../i18n';
import { defineThemedStyles, radii } from '../theme';
import { useAbsencePreviewQuery } from './absenceQueries';

const maxListedDutyCount = 3;

interface AbsencePreviewProps {
  member: CurrentMember;
  group: AbsenceGroup | undefined;
  values: AbsencePeriodInput;
}

/** Says what saving `values` will change. */
export function AbsencePreview({ member, group, values }: AbsencePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { data: change, isFetching } = useAbsencePreviewQuery(group, values);

  function formatAnswers({ absentCount, restoredCount }: AbsenceChange): string {
    const lines = [
      absentCount > 0 && t('absences.absentCount', { count: absentCount }),
      restoredCount > 0 && t('absences.restoredCount', { count: restoredCount }),
    ];
    return lines.filter(Boolean).join('\n') || t('absences.noChanges');
  }

  function formatDuty({
    type,
    title,
    memberId,
    startsAt,
  }: AbsenceChange['duties'][number]): string {
    const child = member.children.find(({ id }) => id === memberId);
    return t('absences.duty', {
      name: child ? getFirstName(child.name) : t('common.you'),
      duty: type === 'task' ? title : t(`changePreview.roles.${type}`),
      date: formatDate(startsAt),
    });
  }

  function formatDuties({ duties, notifiedCount }: AbsenceChange): string {
    if (duties.length === 0)
      return t(notifiedCount > 0 ? 'absences.assignerNotified' : 'absences.laterActivities');
    const unlistedCount = duties.length - maxListedDutyCount;
    const sentences = [
      ...duties.slice(0, maxListedDutyCount).map(formatDuty),
      unlistedCount > 0 && t('absences.moreDuties', { count: unlistedCount }),
      t(notifiedCount > 0 ? 'absences.assignerNotified' : 'absences.findReplacement'),
    ];
    return sentences.filter(Boolean).join('\n');
  }

  const pendingTitle = t(isFetching ? 'absences.checking' : 'absences.allAbsent');
  return (
    <View aria-live="polite" style={styles.banner}>
      <ListRow
        leading={<Icon name="information-outline" color="duty" />}
        title={change ? formatAnswers(change) : pendingTitle}
        subtitle={
          <Typography variant="caption">
            {change ? formatDuties(change) : t('absences.laterActivities')}
          </Typography>
        }
      />
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  banner: { borderRadius: radii.card, backgroundColor: palette.dutySoft },
}));
