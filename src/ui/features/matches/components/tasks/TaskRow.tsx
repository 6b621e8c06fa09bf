import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskCategory, type TaskCategory } from '@domain/matches/taskCategories';
import type { MatchDetail, Task } from '@stickside/contract';
import { IconTile, type IconName } from '@ui/shared/components';
import { DeclineNotes } from '@ui/shared/duties/DeclineNotes';
import { DutyButton, DutyRow } from '@ui/shared/duties/DutyRow';
import type { MenuActions } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { useTaskActions } from '../../hooks/useTaskActions';
import { TaskSheet } from './TaskSheet';

const categoryIcons: Record<TaskCategory, IconName> = {
  driver: 'car',
  snacks: 'food-apple',
  laundry: 'tshirt-crew',
  drinks: 'cup',
  umpire: 'whistle',
  photos: 'camera',
  other: 'clipboard-account',
};

/** A task with its next step as a button. A tap on the row lists the other actions. */
export function TaskRow({ match, task }: { match: MatchDetail; task: Task }): ReactNode {
  const { t } = useTranslation();
  const isOwnTask = useSession().member?.id === task.assigneeId;
  const [isEditing, setIsEditing] = useState(false);
  const { completeTask, confirmRemove, ...responder } = useTaskActions(match, task);
  const openForm = (): void => setIsEditing(true);
  const { title, state, declines = [] } = task;
  const canAssign = task.canEdit && match.canAddTask;
  const isDeclined = state === 'open' && declines.length > 0;
  const assigneeLabel = isOwnTask
    ? t('matches.tasks.assignedToYou')
    : (task.assigneeName ?? t('matches.tasks.nobody'));

  const menuActions: MenuActions = [
    task.canComplete && {
      label: t('matches.tasks.complete'),
      icon: 'check-all',
      onPress: completeTask,
    },
    canAssign && {
      label: t('matches.tasks.edit'),
      icon: 'account-edit-outline',
      onPress: openForm,
    },
    task.canEdit && {
      label: t('matches.tasks.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmRemove,
    },
  ];

  return (
    <>
      <DutyRow
        leading={<IconTile icon={categoryIcons[getTaskCategory(title)]} tone="duty" />}
        title={title}
        subtitle={isDeclined ? <DeclineNotes declines={declines} /> : assigneeLabel}
        duty={task}
        stateLabel={t(`matches.tasks.states.${state}`)}
        startsAt={match.startsAt}
        responder={responder}
        button={
          canAssign &&
          state === 'open' && (
            <DutyButton
              title={title}
              variant="soft"
              label={t('matches.assign')}
              onPress={openForm}
            />
          )
        }
        menuActions={menuActions}
      />
      {isEditing && <TaskSheet match={match} task={task} onClose={() => setIsEditing(false)} />}
    </>
  );
}
