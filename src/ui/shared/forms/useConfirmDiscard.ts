import { useTranslation } from 'react-i18next';

import { useConfirm } from '../feedback';

/** Returns a function that asks before edits are thrown away. */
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
