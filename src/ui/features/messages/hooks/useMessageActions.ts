import { useTranslation } from 'react-i18next';

import type { Message } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { useConfirm, useCopyText, useToast } from '@ui/shared/feedback';
import type { MenuActions } from '@ui/shared/layout';

import { useDeleteMessage } from './useDeleteMessage';
import type { LoadedHistory } from './useMessageHistory';

/** Returns the function that lists the menu actions of a message. */
export function useMessageActions(
  { updateMessages }: LoadedHistory,
  onReport: (message: Message) => void,
): (message: Message) => MenuActions {
  const { t } = useTranslation();
  const copyText = useCopyText(t('messages.copied'));
  const { showToast } = useToast();
  const confirm = useConfirm();
  const confirmDelete = useDeleteMessage(id =>
    updateMessages(messages =>
      messages.map(message =>
        message.id === id ? { ...message, body: '', isDeleted: true } : message,
      ),
    ),
  );
  const blocking = useRouteMutation('blockMember', {
    onSuccess: (_result, { params }) =>
      updateMessages(messages => messages.filter(({ author }) => author.id !== params.id)),
  });

  function confirmBlock({ id, name }: Message['author']): void {
    const onSuccess = (): void => showToast({ message: t('messages.blocked', { name }) });
    confirm({
      title: t('messages.blockTitle', { name }),
      message: t('messages.blockMessage'),
      confirmLabel: t('messages.confirmBlock'),
      isDestructive: true,
      onConfirm: () => blocking.mutate({ params: { id } }, { onSuccess }),
    });
  }

  return message => [
    { label: t('messages.copy'), icon: 'content-copy', onPress: () => copyText(message.body) },
    message.canReport && {
      label: t('messages.report'),
      icon: 'flag-outline',
      onPress: () => onReport(message),
    },
    message.canReport && {
      label: t('messages.block', { name: message.author.name }),
      icon: 'account-cancel-outline',
      onPress: () => confirmBlock(message.author),
    },
    message.canDelete && {
      label: t('messages.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmDelete(message.id),
    },
  ];
}
