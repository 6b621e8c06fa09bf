import { useTranslation } from 'react-i18next';

import { useConfirm, type Question } from './useConfirm';

type DeleteQuestion = Pick<Question, 'title' | 'message'> & { onConfirm: () => void };

/** Like `useConfirm`, with a destructive Delete button. */
export function useConfirmDelete(): (question: DeleteQuestion) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return question =>
    confirm({ ...question, confirmLabel: t('common.delete'), isDestructive: true });
}
