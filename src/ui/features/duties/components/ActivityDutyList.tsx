import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupTasksByActivity, type ActivityDuties } from '@domain/duties/seasonDuties';
import { isUpcoming, type ActivitySummary, type TeamTasks } from '@stickside/contract';
import { useOpenActivity } from '@ui/shared/activities/list/useOpenActivity';
import {
  Caption,
  EmptyState,
  Icon,
  IconButton,
  Inline,
  ListRow,
  RowGroup,
  Touchable,
  Typography,
} from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { SectionedList } from '@ui/shared/layout';
import type { RefreshableQuery } from '@ui/shared/layout/usePullToRefresh';
import { useNow } from '@ui/shared/runtime';
import { TaskRow } from '@ui/shared/tasks/TaskRow';
import { TaskSheet } from '@ui/shared/tasks/TaskSheet';
import { spacing } from '@ui/shared/theme';

import { useDutyLabels } from '../hooks/useDutyLabels';

interface ActivityTasksProps {
  activity: ActivityDuties;
  onAddTask?: () => void;
}

/** The tasks of one activity, under a header that opens it. */
function ActivityTasks({ activity, onAddTask }: ActivityTasksProps): ReactNode {
  const { t } = useTranslation();
  const { getActivityLabel } = useDutyLabels();
  const openActivity = useOpenActivity();
  const date = useFormatters().formatWeekdayAndDate(activity.startsAt);
  return (
    <>
      <Inline>
        <Touchable onPress={() => openActivity(activity)} style={styles.header}>
          <Typography variant="subheading">{date}</Typography>
          <Inline gap="xs" style={styles.label}>
            <Caption style={styles.label}>{getActivityLabel(activity)}</Caption>
            <Icon name="chevron-right" size={16} />
          </Inline>
        </Touchable>
        {onAddTask && (
          <IconButton
            icon="plus"
            color="primary"
            label={`${t('tasks.add')}: ${date}`}
            onPress={onAddTask}
          />
        )}
      </Inline>
      <RowGroup>
        {activity.tasks.map(task => (
          <TaskRow key={task.id} activity={activity} task={task} />
        ))}
        {activity.tasks.length === 0 && (
          <ListRow title={<Typography color="textMuted">{t('tasks.empty')}</Typography>} />
        )}
      </RowGroup>
    </>
  );
}

interface ActivityDutyListProps {
  teamTasks: TeamTasks;
  query: RefreshableQuery;
  isManager: boolean;
}

/** The upcoming activities by date, then the earlier ones with the latest first. */
export function ActivityDutyList({
  teamTasks,
  query,
  isManager,
}: ActivityDutyListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedActivity, setSelectedActivity] = useState<ActivitySummary>();
  const activities = teamTasks.items.length > 0 ? groupTasksByActivity(teamTasks) : [];
  const managerMessage = t(
    teamTasks.activities.length > 0 ? 'duties.emptyForManager' : 'duties.noMatches',
  );
  return (
    <>
      <SectionedList
        layout="cards"
        query={query}
        sections={[
          { key: 'upcoming', items: activities.filter(activity => isUpcoming(activity, now)) },
          {
            key: 'earlier',
            title: t('duties.earlier'),
            items: activities.filter(activity => !isUpcoming(activity, now)).reverse(),
          },
        ]}
        renderItem={activity => (
          <ActivityTasks
            activity={activity}
            onAddTask={isManager ? () => setSelectedActivity(activity) : undefined}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-account-outline"
            title={t('duties.emptyTitle')}
            message={isManager ? managerMessage : t('duties.empty')}
          />
        }
      />
      {selectedActivity && (
        <TaskSheet activity={selectedActivity} onClose={() => setSelectedActivity(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
