import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { defineStoredValue } from '@data/storage/DeviceStorage';
import { agendaDayCount, type ActivitySummary } from '@stickside/contract';
import { FixtureRow } from '@ui/shared/activities/list/FixtureRow';
import { useActivitySubtitle } from '@ui/shared/activities/list/useActivitySubtitle';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { Caption, SectionHeader, Tag, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { QueryList, SetupEmptyState } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useStoredValue } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { useTeamScheduleQuery } from '../hooks/teamQueries';
import { useScheduleSections } from '../hooks/useScheduleSections';
import { ViewToggle } from './ViewToggle';

const storedShowsTrainings = defineStoredValue({
  key: 'showsScheduleTrainings',
  schema: z.boolean(),
  defaultValue: false,
});

function ScheduleRow({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const showsTime = activity.isTimeKnown && activity.status !== 'cancelled';
  return (
    <FixtureRow
      activity={activity}
      hasDate
      // Without the team's bold name, the matches stand out among the trainings.
      title={
        activity.itemType === 'training' ? (
          <Typography>{t('activities.types.training')}</Typography>
        ) : undefined
      }
      details={useActivitySubtitle(activity)}
      tag={
        activity.itemType === 'event' && <Tag tone="event" label={t('activities.types.event')} />
      }
      trailing={
        showsTime && <Typography weight="semiBold">{formatTime(activity.startsAt)}</Typography>
      }
    />
  );
}

function renderActivity(activity: ActivitySummary): ReactNode {
  return <ScheduleRow activity={activity} />;
}

export function ScheduleTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useTeamScheduleQuery(teamId);
  const [showsTrainings, setShowsTrainings] = useStoredValue(storedShowsTrainings);
  const { items, trainings } = query.data ?? {};
  const hasTrainings = Boolean(trainings?.length);
  const sections = useScheduleSections(items, showsTrainings ? trainings : undefined);
  const [firstSection, ...otherSections] = sections;
  // The list's header has the first section's title, so the switch stays mounted when that changes.
  const header = (firstSection !== undefined || hasTrainings) && (
    <View style={styles.header}>
      <LocalTimeNote />
      <SectionHeader
        title={firstSection?.title ?? t('teams.tabs.schedule')}
        action={
          hasTrainings && (
            <ViewToggle
              label={t('teams.trainings')}
              isOn={showsTrainings}
              onChange={setShowsTrainings}
            />
          )
        }
      />
    </View>
  );
  return (
    <QueryList
      query={query}
      sections={firstSection ? [{ ...firstSection, title: undefined }, ...otherSections] : []}
      renderItem={renderActivity}
      ListHeaderComponent={header || null}
      ListFooterComponent={
        hasTrainings && showsTrainings ? (
          <Caption>{t('teams.trainingRange', { dayCount: agendaDayCount })}</Caption>
        ) : null
      }
      ListEmptyComponent={
        <SetupEmptyState
          icon="calendar-blank-outline"
          title={t(hasTrainings ? 'club.noMatches.all' : 'teams.noSchedule')}
          message={t('teams.noScheduleHint')}
          adminAction={{
            label: t('teams.addMatch'),
            onPress: () => navigation.navigate('MatchForm', { teamId }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
