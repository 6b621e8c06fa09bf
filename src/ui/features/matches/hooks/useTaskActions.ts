import { useTranslation } from 'react-i18next';

import type { Task } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { useConfirm, useToast } from '@ui/shared/feedback';

import { useTaskCache } from './useTaskCache';

interface TaskActions {
  acceptTask: () => void;
  completeTask: () => void;
  confirmDecline: () => void;
  confirmRemove: () => void;
  isPending: boolean;
}

export function useTaskActions(task: Task): TaskActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { storeTask, removeTask } = useTaskCache();
  const acceptance = useRouteMutation('acceptTask', {
    onSuccess(acceptedTask) {
      storeTask(acceptedTask);
      showToast({ message: t('matches.tasks.acceptedToast') });
    },
  });
  const completion = useRouteMutation('completeTask', { onSuccess: storeTask });
  const refusal = useRouteMutation('declineTask', { onSuccess: storeTask });
  const deletion = useRouteMutation('deleteTask', { onSuccess: () => removeTask(task) });
  const input = { params: { id: task.id } };
  return {
    isPending: [acceptance, completion, refusal, deletion].some(({ isPending }) => isPending),
    acceptTask: () => acceptance.mutate(input),
    completeTask: () => completion.mutate(input),
    confirmDecline: () =>
      confirm({
        title: t('matches.tasks.declineTitle', { title: task.title }),
        message: t('matches.tasks.declineMessage'),
        confirmLabel: t('matches.tasks.decline'),
        isDestructive: true,
        onConfirm: () => refusal.mutate(input),
      }),
    confirmRemove: () =>
      confirm({
        title: t('matches.tasks.removeTitle', { title: task.title }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
        onConfirm: () => deletion.mutate(input),
      }),
  };
}
