import { useTranslation } from 'react-i18next';

import { useRouteMutation } from '@ui/shared/api';
import { useConfirmDelete } from '@ui/shared/feedback';

/** Returns the function that asks for confirmation and then deletes a message. */
export function useDeleteMessage(onDeleted: (id: string) => void): (id: string) => void {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { mutate } = useRouteMutation('deleteMessage', {
    onSuccess: (_result, { params }) => onDeleted(params.id),
  });
  return id =>
    confirmDelete({
      title: t('messages.deleteTitle'),
      message: t('messages.deleteMessage'),
      onConfirm: () => mutate({ params: { id } }),
    });
}
