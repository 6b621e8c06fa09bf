import { useTranslation } from 'react-i18next';

import { useRouteMutation } from '@ui/shared/api';
import { useConfirm } from '@ui/shared/feedback';

/** Returns the function that asks for confirmation and then deletes a message. */
export function useDeleteMessage(onDeleted: (id: string) => void): (id: string) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate } = useRouteMutation('deleteMessage', {
    onSuccess: (_result, { params }) => onDeleted(params.id),
  });
  return id =>
    confirm({
      title: t('messages.deleteTitle'),
      message: t('messages.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate({ params: { id } }),
    });
}
