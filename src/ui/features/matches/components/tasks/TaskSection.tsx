import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@stickside/contract';

import { RowSection } from '../RowSection';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TaskSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { tasks, canAddTask, status } = match;
  if (!tasks || (tasks.length === 0 && !canAddTask && status !== 'scheduled')) return null;
  return (
    <>
      <RowSection
        title={t('matches.tasks.heading')}
        rows={tasks.map(task => (
          <TaskRow key={task.id} match={match} task={task} />
        ))}
        emptyIcon="clipboard-account-outline"
        emptyMessage={t(canAddTask ? 'matches.tasks.emptyForManager' : 'matches.tasks.empty')}
        action={canAddTask ? { isAdditive: true, onPress: () => setIsAdding(true) } : undefined}
      />
      {isAdding && <TaskSheet match={match} onClose={() => setIsAdding(false)} />}
    </>
  );
}
