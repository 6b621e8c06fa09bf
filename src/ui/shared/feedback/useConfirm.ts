import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@domain/services/deviceServices';

import { useServices } from '../runtime';

export type ConfirmationOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

type ConfirmOptions = ConfirmationOptions & { onConfirm: () => void };

/** Returns a function that shows the platform's alert, and resolves whether the user confirmed. */
export function useConfirmationDialog(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return options => dialogs.confirm({ cancelLabel: t('common.cancel'), ...options });
}

/** Like `useConfirmationDialog`, for press handlers: it calls `onConfirm` when the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => void {
  const showConfirmationDialog = useConfirmationDialog();
  return ({ onConfirm, ...options }) => {
    void showConfirmationDialog(options).then(isConfirmed => {
      if (isConfirmed) onConfirm();
    });
  };
}

/** Like `useConfirm`, with a destructive Delete button. */
export function useConfirmDelete(): (
  options: Pick<ConfirmOptions, 'title' | 'message' | 'onConfirm'>,
) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return options => confirm({ ...options, confirmLabel: t('common.delete'), isDestructive: true });
}

/** Like `useConfirm`, for discarding the unsaved changes of a form. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return onDiscard =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: onDiscard,
    });
}
