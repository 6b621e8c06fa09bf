import { useTranslation } from 'react-i18next';

import type { Message } from '@stickside/contract';
import { useConfirm, useConfirmDelete, useCopyText, useToast } from '@ui/shared/feedback';
import type { MenuActions } from '@ui/shared/layout';

import { useDeleteMessageMutation } from './messageQueries';
import { useBlockMemberMutation } from './moderationQueries';
import type { LoadedHistory } from './useMessageHistory';

/** Returns the function that asks for confirmation and then deletes a message. */
export function useConfirmDeleteMessage(onDeleted: (id: string) => void): (id: string) => void {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { mutate } = useDeleteMessageMutation(onDeleted);
  return id =>
    confirmDelete({
      title: t('messages.deleteTitle'),
      message: t('messages.deleteMessage'),
      onConfirm: () => mutate({ params: { id } }),
    });
}

/** Returns the function that lists the menu actions of a message. */
export function useMessageActions(
  { updateMessages }: LoadedHistory,
  onReport: (message: Message) => void,
): (message: Message) => MenuActions {
  const { t } = useTranslation();
  const copyText = useCopyText(t('messages.copied'));
  const { showToast } = useToast();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDeleteMessage(id =>
    updateMessages(messages =>
      messages.map(message =>
        message.id === id ? { ...message, body: '', isDeleted: true } : message,
      ),
    ),
  );
  const blockMutation = useBlockMemberMutation(memberId =>
    updateMessages(messages => messages.filter(({ author }) => author.id !== memberId)),
  );

  function confirmBlock({ id, name }: Message['author']): void {
    const onSuccess = (): void => showToast({ message: t('messages.blocked', { name }) });
    confirm({
      title: t('messages.blockTitle', { name }),
      message: t('messages.blockMessage'),
      confirmLabel: t('messages.confirmBlock'),
      isDestructive: true,
      onConfirm: () => blockMutation.mutate({ params: { id } }, { onSuccess }),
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
