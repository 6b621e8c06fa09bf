import { useTranslation } from 'react-i18next';

import { listTaskHolders } from '@domain/matches/dutyChanges';
import type { ActivitySummary, Task } from '@stickside/contract';

import type { DutyResponder } from '../duties/DutyRow';
import { useDutyConfirmation } from '../duties/useDutyConfirmation';
import { useConfirm, useToast } from '../feedback';
import { useDeleteTaskMutation, useTaskStateMutation } from './taskQueries';

interface TaskActions extends DutyResponder {
  volunteerForTask: () => void;
  completeTask: () => void;
  confirmRemove: () => void;
}

export function useTaskActions(activity: ActivitySummary, task: Task): TaskActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getDutyConfirmation = useDutyConfirmation(activity);
  const { showToast } = useToast();
  const acceptMutation = useTaskStateMutation('acceptTask', activity, () =>
    showToast({ message: t('tasks.acceptedToast') }),
  );
  const volunteerMutation = useTaskStateMutation('volunteerForTask', activity, () =>
    showToast({ message: t('tasks.volunteeredToast') }),
  );
  const completeMutation = useTaskStateMutation('completeTask', activity);
  const declineMutation = useTaskStateMutation('declineTask', activity);
  const deleteMutation = useDeleteTaskMutation(activity, task);
  const input = { params: { id: task.id } };
  return {
    isPending: [
      acceptMutation,
      volunteerMutation,
      completeMutation,
      declineMutation,
      deleteMutation,
    ].some(({ isPending }) => isPending),
    acceptDuty: body =>
      acceptMutation.mutate({ ...input, body: { ...body, expectedTitle: task.title } }),
    declineDuty: body => declineMutation.mutateAsync({ ...input, body }),
    declineTexts: {
      title: t('tasks.declineTitle', { title: task.title }),
      hint: t('tasks.declineMessage'),
    },
    volunteerForTask: () =>
      volunteerMutation.mutate({
        ...input,
        body: { expectedStartsAt: activity.startsAt, expectedTitle: task.title },
      }),
    completeTask: () => completeMutation.mutate(input),
    confirmRemove: () =>
      confirm({
        title: t('tasks.removeTitle', { title: task.title }),
        message: getDutyConfirmation({ released: listTaskHolders(task) })?.message,
        confirmLabel: t('common.remove'),
        isDestructive: true,
        onConfirm: () => deleteMutation.mutate(input),
      }),
  };
}
