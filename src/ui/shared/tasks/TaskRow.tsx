import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary, Task } from '@stickside/contract';

import { getTaskIcon } from '../activities/dutyIcons';
import { Caption, IconTile } from '../components';
import { DeclineNotes } from '../duties/DeclineNotes';
import { DutyButton, DutyRow } from '../duties/DutyRow';
import type { MenuActions } from '../layout';
import { useSession } from '../runtime';
import { TaskSheet } from './TaskSheet';
import { useTaskActions } from './useTaskActions';

export function TaskTile({ title }: { title: string }): ReactNode {
  return <IconTile icon={getTaskIcon(title)} tone="duty" />;
}

/** Says who has `task`, or why nobody does. */
function TaskAssignee({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const isOwnTask = useSession().member?.id === task.assigneeId;
  if (task.state !== 'open') {
    return (
      <>
        <Caption>{isOwnTask ? t('tasks.assignedToYou') : task.assigneeName}</Caption>
        {task.isAssigneeAway && <Caption color="duty">{t('tasks.assigneeAway')}</Caption>}
      </>
    );
  }
  return (
    <>
      <DeclineNotes declines={task.declines} />
      {task.isOpenToVolunteers && <Caption>{t('tasks.volunteerWanted')}</Caption>}
      {!task.isOpenToVolunteers && !task.declines?.length && <Caption>{t('tasks.nobody')}</Caption>}
    </>
  );
}

interface TaskRowProps {
  activity: ActivitySummary;
  task: Task;
  /** Names `activity` where the screen does not. */
  activityLabel?: string;
}

/** A task with its next step as a button. A tap on the row lists the other actions. */
export function TaskRow({ activity, task, activityLabel }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { volunteerForTask, completeTask, confirmRemove, ...responder } = useTaskActions(
    activity,
    task,
  );
  const openForm = (): void => setIsEditing(true);
  const { title, state } = task;
  const canAssign = task.canEdit && activity.status !== 'cancelled';
  const buttonProps = task.canVolunteer
    ? { label: t('tasks.volunteer'), isDisabled: responder.isPending, onPress: volunteerForTask }
    : canAssign && state === 'open' && { label: t('matches.assign'), onPress: openForm };

  const menuActions: MenuActions = [
    task.canComplete && {
      label: t('tasks.complete'),
      icon: 'check-all',
      onPress: completeTask,
    },
    canAssign && {
      label: t('tasks.edit'),
      icon: 'account-edit-outline',
      onPress: openForm,
    },
    task.canEdit && {
      label: t('tasks.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmRemove,
    },
  ];

  return (
    <>
      <DutyRow
        leading={<TaskTile title={title} />}
        title={title}
        subtitle={
          <>
            {activityLabel ? <Caption>{activityLabel}</Caption> : null}
            <TaskAssignee task={task} />
          </>
        }
        duty={task}
        stateLabel={t(`tasks.states.${state}`)}
        startsAt={activity.startsAt}
        responder={responder}
        button={buttonProps && <DutyButton title={title} variant="soft" {...buttonProps} />}
        menuActions={menuActions}
        hasChevron={false}
      />
      {isEditing && (
        <TaskSheet activity={activity} task={task} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
