import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getTaskDutyChanges } from '@domain/matches/dutyChanges';
import { pickChangedFields } from '@domain/pickChangedFields';
import { getFirstName, taskBodySchema, type Task } from '@stickside/contract';
import { ChipGroup } from '@ui/shared/components';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { QueryContent } from '@ui/shared/layout';

import { useSaveTaskMutation, useTaskCandidatesQuery } from '../../hooks/taskQueries';
import { useDutyConfirmation } from '../../hooks/useDutyConfirmation';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { AssigneeList } from './AssigneeList';

const suggestionKeys = ['driver', 'snacks', 'laundry'] as const;

/** Adds a task, or with `task` renames or reassigns it. */
export function TaskSheet({ match, task, onClose }: MatchSheetProps & { task?: Task }): ReactNode {
  const { t } = useTranslation();
  const getDutyConfirmation = useDutyConfirmation(match);
  const query = useTaskCandidatesQuery(match);
  const [initialTask] = useState(task);
  const saveMutation = useSaveTaskMutation(match, task);

  const form = useZodForm(taskBodySchema, {
    title: task?.title ?? t('matches.tasks.suggestions.driver'),
    assigneeId: task?.assigneeId ?? null,
  });
  const [title, assigneeId] = useWatch({ control: form.control, name: ['title', 'assigneeId'] });
  const suggestions: string[] = suggestionKeys.map(key => t(`matches.tasks.suggestions.${key}`));
  const [hasCustomTitle, setHasCustomTitle] = useState(!suggestions.includes(title));
  const dutyChanges = getTaskDutyChanges(
    task,
    pickChangedFields(initialTask ?? {}, { title: title.trim(), assigneeId }),
    query.data?.items ?? [],
  );
  const newAssignee = dutyChanges.assigned?.[0];

  function selectTitle(suggestion: string): void {
    if (suggestion === '' && hasCustomTitle) return;
    setHasCustomTitle(suggestion === '');
    form.setValue('title', suggestion, { shouldDirty: true });
  }

  return (
    <FormSheet
      form={form}
      title={t(task ? 'matches.tasks.edit' : 'matches.tasks.new')}
      submitLabel={
        newAssignee
          ? t('matches.tasks.assignTo', { name: getFirstName(newAssignee.name) })
          : t(task ? 'common.save' : 'matches.tasks.add')
      }
      getConfirmation={() => getDutyConfirmation(dutyChanges)}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <ChipGroup
        label={t('matches.tasks.suggestedTitles')}
        choices={[
          ...suggestions.map(label => ({ value: label, label })),
          { value: '', label: t('matches.tasks.other') },
        ]}
        value={hasCustomTitle ? '' : title}
        onChange={selectTitle}
      />
      {hasCustomTitle && (
        <TextField
          control={form.control}
          name="title"
          label={t('matches.tasks.title')}
          autoFocus={title === ''}
        />
      )}
      <QueryContent query={query}>
        {({ items }) => (
          <AssigneeList
            candidates={items}
            selectedId={assigneeId ?? null}
            onSelect={id => form.setValue('assigneeId', id, { shouldDirty: true })}
          />
        )}
      </QueryContent>
    </FormSheet>
  );
}
