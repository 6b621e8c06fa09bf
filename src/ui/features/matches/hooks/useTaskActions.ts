import { useTranslation } from 'react-i18next';

import { listTaskHolders } from '@domain/matches/dutyChanges';
import type { MatchDetail, Task } from '@stickside/contract';
import type { DutyResponder } from '@ui/shared/duties/DutyRow';
import { useConfirm, useToast } from '@ui/shared/feedback';

import { useDeleteTaskMutation, useTaskStateMutation } from './taskQueries';
import { useDutyConfirmation } from './useDutyConfirmation';

interface TaskActions extends DutyResponder {
  completeTask: () => void;
  confirmRemove: () => void;
}

export function useTaskActions(match: MatchDetail, task: Task): TaskActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getDutyConfirmation = useDutyConfirmation(match);
  const { showToast } = useToast();
  const acceptMutation = useTaskStateMutation('acceptTask', () =>
    showToast({ message: t('matches.tasks.acceptedToast') }),
  );
  const completeMutation = useTaskStateMutation('completeTask');
  const declineMutation = useTaskStateMutation('declineTask');
  const deleteMutation = useDeleteTaskMutation(task);
  const input = { params: { id: task.id } };
  return {
    isPending: [acceptMutation, completeMutation, declineMutation, deleteMutation].some(
      ({ isPending }) => isPending,
    ),
    acceptDuty: body =>
      acceptMutation.mutate({ ...input, body: { ...body, expectedTitle: task.title } }),
    declineDuty: body => declineMutation.mutateAsync({ ...input, body }),
    declineTexts: {
      title: t('matches.tasks.declineTitle', { title: task.title }),
      hint: t('matches.tasks.declineMessage'),
    },
    completeTask: () => completeMutation.mutate(input),
    confirmRemove: () =>
      confirm({
        title: t('matches.tasks.removeTitle', { title: task.title }),
        message: getDutyConfirmation({ released: listTaskHolders(task) })?.message,
        confirmLabel: t('common.remove'),
        isDestructive: true,
        onConfirm: () => deleteMutation.mutate(input),
      }),
  };
}
