import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getTaskDutyChanges } from '@domain/matches/dutyChanges';
import { pickChangedFields } from '@domain/pickChangedFields';
import {
  getFirstName,
  isUpcoming,
  taskBodySchema,
  type ActivitySummary,
  type Task,
} from '@stickside/contract';

import { useDutyConfirmation } from '../duties/useDutyConfirmation';
import { FormSheet, useZodForm } from '../forms';
import { QueryContent } from '../layout';
import { useNow } from '../runtime';
import { AssigneeList, type TaskRecipient } from './AssigneeList';
import { useSaveTaskMutation, useTaskCandidatesQuery } from './taskQueries';
import { TaskTitleField } from './TaskTitleField';

interface TaskSheetProps {
  activity: ActivitySummary;
  task?: Task;
  onClose: () => void;
}

/** Adds a task, or with `task` renames or reassigns it. It says above its button who is notified. */
export function TaskSheet({ activity, task, onClose }: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const getDutyConfirmation = useDutyConfirmation(activity);
  const query = useTaskCandidatesQuery(activity);
  const [initialTask] = useState(task);
  const saveMutation = useSaveTaskMutation(activity, task);

  const form = useZodForm(taskBodySchema, {
    title: task?.title ?? t('tasks.suggestions.driver'),
    assigneeId: task?.assigneeId ?? null,
    isOpenToVolunteers: task?.isOpenToVolunteers ?? false,
  });
  const [title, assigneeId = null, isOpenToVolunteers = false] = useWatch({
    control: form.control,
    name: ['title', 'assigneeId', 'isOpenToVolunteers'],
  });
  const asksTeam = isOpenToVolunteers && !initialTask?.isOpenToVolunteers;
  const changes = pickChangedFields(initialTask ?? {}, { title: title.trim(), assigneeId });
  const dutyChanges = getTaskDutyChanges(
    task,
    asksTeam ? { ...changes, assigneeId: null } : changes,
    query.data?.items ?? [],
  );
  const hintLines = [
    getDutyConfirmation(dutyChanges)?.message,
    asksTeam && t('tasks.teamNotified'),
  ];

  function getSubmitLabel(): string {
    const assignee = dutyChanges.assigned?.[0];
    if (assignee) return t('tasks.assignTo', { name: getFirstName(assignee.name) });
    if (asksTeam) return t('tasks.askTeam');
    return t(task ? 'common.save' : 'tasks.add');
  }

  function selectRecipient(recipient: TaskRecipient): void {
    form.setValue('assigneeId', recipient.assigneeId, { shouldDirty: true });
    form.setValue('isOpenToVolunteers', recipient.isOpenToVolunteers, { shouldDirty: true });
  }

  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      submitLabel={getSubmitLabel()}
      submitHint={hintLines.filter(Boolean).join('\n')}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <TaskTitleField control={form.control} name="title" />
      <QueryContent query={query}>
        {({ items }) => (
          <AssigneeList
            candidates={items}
            canAskTeam={isUpcoming(activity, now)}
            recipient={{ assigneeId, isOpenToVolunteers }}
            onSelect={selectRecipient}
          />
        )}
      </QueryContent>
    </FormSheet>
  );
}
