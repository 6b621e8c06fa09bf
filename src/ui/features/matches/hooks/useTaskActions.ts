import { useTranslation } from 'react-i18next';

import { listTaskHolders } from '@domain/matches/dutyChanges';
import type { MatchDetail, Task } from '@stickside/contract';
import { useConfirm, useToast } from '@ui/shared/feedback';

import { useDeleteTaskMutation, useTaskStateMutation } from './taskQueries';
import { useDutyConfirmation } from './useDutyConfirmation';

interface TaskActions {
  acceptTask: () => void;
  completeTask: () => void;
  confirmDecline: () => void;
  confirmRemove: () => void;
  isPending: boolean;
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
    acceptTask: () =>
      acceptMutation.mutate({
        ...input,
        body: { expectedStartsAt: match.startsAt, expectedTitle: task.title },
      }),
    completeTask: () => completeMutation.mutate(input),
    confirmDecline: () =>
      confirm({
        title: t('matches.tasks.declineTitle', { title: task.title }),
        message: t('matches.tasks.declineMessage'),
        confirmLabel: t('matches.tasks.decline'),
        isDestructive: true,
        onConfirm: () => declineMutation.mutate(input),
      }),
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
