import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getTaskCategory, type TaskCategory } from '@domain/matches/taskCategories';
import type { MatchDetail, Task } from '@stickside/contract';
import { Button, IconTile, Inline, ListRow, Tag, type IconName } from '@ui/shared/components';
import { MenuSheet, type MenuActions } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { useTaskActions } from '../../hooks/useTaskActions';
import { TaskSheet } from './TaskSheet';

/** Below this window width, at normal text size, Decline and Accept go under the title. */
const minSingleLineWidth = 375;

const categoryIcons: Record<TaskCategory, IconName> = {
  driver: 'car',
  snacks: 'food-apple',
  laundry: 'tshirt-crew',
  drinks: 'cup',
  umpire: 'whistle',
  photos: 'camera',
  other: 'clipboard-account',
};

const stateTags = {
  open: { tone: 'duty' },
  assigned: { tone: 'neutral', icon: 'clock-outline' },
  accepted: { tone: 'primary', icon: 'check' },
  done: { tone: 'primary', icon: 'check-all' },
} as const;

/** A small button whose accessible name includes the task's title. */
function TaskButton({
  task,
  ...buttonProps
}: ComponentProps<typeof Button> & { task: Task }): ReactNode {
  return (
    <Button
      size="small"
      accessibilityLabel={`${buttonProps.label}: ${task.title}`}
      {...buttonProps}
    />
  );
}

/** A task with its next step as a button. A tap on the row lists the other actions. */
export function TaskRow({ match, task }: { match: MatchDetail; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOwnTask = useSession().member?.id === task.assigneeId;
  const [sheetName, setSheetName] = useState<'menu' | 'form'>();
  const { acceptTask, completeTask, confirmDecline, confirmRemove, isPending } = useTaskActions(
    match,
    task,
  );
  const openForm = (): void => setSheetName('form');
  const closeSheet = (): void => setSheetName(undefined);
  const canAssign = task.canEdit && match.canAddTask;
  const isStacked = task.canAccept && width / fontScale < minSingleLineWidth;

  const menuActions: MenuActions = [
    task.canComplete && {
      label: t('matches.tasks.complete'),
      icon: 'check-all',
      onPress: completeTask,
    },
    task.canDecline && {
      label: t('matches.tasks.decline'),
      icon: 'close',
      onPress: confirmDecline,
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
  const buttons = task.canAccept ? (
    <>
      <TaskButton
        task={task}
        variant="plain"
        label={t('matches.tasks.decline')}
        isDisabled={isPending}
        onPress={confirmDecline}
      />
      <TaskButton
        task={task}
        label={t('matches.tasks.accept')}
        isDisabled={isPending}
        onPress={acceptTask}
      />
    </>
  ) : (
    canAssign &&
    task.state === 'open' && (
      <TaskButton task={task} variant="soft" label={t('matches.assign')} onPress={openForm} />
    )
  );

  return (
    <>
      <ListRow
        leading={<IconTile icon={categoryIcons[getTaskCategory(task.title)]} tone="duty" />}
        title={task.title}
        subtitle={
          isOwnTask
            ? t('matches.tasks.assignedToYou')
            : (task.assigneeName ?? t('matches.tasks.nobody'))
        }
        trailing={
          !buttons && (
            <Tag {...stateTags[task.state]} label={t(`matches.tasks.states.${task.state}`)} />
          )
        }
        action={!isStacked && buttons}
        onPress={menuActions.some(Boolean) ? () => setSheetName('menu') : undefined}
      />
      {isStacked && <Inline style={styles.stackedButtons}>{buttons}</Inline>}
      {sheetName === 'menu' && (
        <MenuSheet title={task.title} actions={menuActions} onClose={closeSheet} />
      )}
      {sheetName === 'form' && <TaskSheet match={match} task={task} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButtons: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
