import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isInTeamAudience, type EventDetail, type MatchDetail } from '@stickside/contract';

import { IconTile, ListRow, RowSection } from '../components';
import { useRootNavigation } from '../navigation';
import { usePrincipal } from '../runtime';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TaskSection({ activity }: { activity: MatchDetail | EventDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const principal = usePrincipal();
  const [isAdding, setIsAdding] = useState(false);
  const { tasks, team, canAddTask, status } = activity;
  const isMatch = activity.itemType === 'match';
  const showsEmptyState = canAddTask || (isMatch && status === 'scheduled');
  if (!tasks || !team || (tasks.length === 0 && !showsEmptyState)) return null;
  const managerMessage = t(isMatch ? 'tasks.emptyForManager' : 'tasks.emptyEvent');
  return (
    <>
      <RowSection
        title={t('tasks.heading')}
        rows={tasks.map(task => (
          <TaskRow key={task.id} activity={activity} task={task} />
        ))}
        emptyIcon="clipboard-account-outline"
        emptyMessage={canAddTask ? managerMessage : t('tasks.empty')}
        action={canAddTask ? { isAdditive: true, onPress: () => setIsAdding(true) } : undefined}
      >
        {isInTeamAudience(principal, team.id) && (
          <ListRow
            leading={<IconTile icon="calendar-month" />}
            title={t('tasks.seasonDuties')}
            onPress={() => navigation.navigate('Duties', { teamId: team.id })}
          />
        )}
      </RowSection>
      {isAdding && <TaskSheet activity={activity} onClose={() => setIsAdding(false)} />}
    </>
  );
}
