import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@domain/services/deviceServices';

import { useServices } from '../runtime';

export type Question = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that asks with the platform's alert, and resolves whether the user confirmed. */
export function useAskQuestion(): (question: Question) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return question => dialogs.confirm({ cancelLabel: t('common.cancel'), ...question });
}

/** Like `useAskQuestion`, for press handlers: it calls `onConfirm` when the user confirms. */
export function useConfirm(): (question: Question & { onConfirm: () => void }) => void {
  const askQuestion = useAskQuestion();
  return ({ onConfirm, ...question }) => {
    void askQuestion(question).then(isConfirmed => {
      if (isConfirmed) onConfirm();
    });
  };
}
