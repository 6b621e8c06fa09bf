import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { TaskRow } from '@ui/shared/tasks/TaskRow';

import { useDeclinedTasks } from '../hooks/homeQueries';

/** More rows would push the agenda out of view. */
const collapsedRowCount = 2;

/** The declined tasks that the user, as a manager, has yet to fill. */
export function DeclinedTasks(): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const entries = useDeclinedTasks();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  const visibleEntries = isExpanded ? entries : entries.slice(0, collapsedRowCount);
  return (
    <Section title={t('tasks.declinedHeading')}>
      <RowGroup>
        {visibleEntries.map(({ task, activity }) => (
          <TaskRow
            key={task.id}
            activity={activity}
            task={task}
            activityLabel={joinDetails(
              formatDayHeading(activity.startsAt),
              activity.title ?? activity.team?.name,
            )}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <ListRow
            icon="chevron-down"
            title={t('tasks.showAll', { count: entries.length })}
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
