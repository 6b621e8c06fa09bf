import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@stickside/contract';
import { useConfirmDelete, useToast } from '@ui/shared/feedback';
import { MenuButton } from '@ui/shared/layout';
import { useCloseScreen, useRootNavigation } from '@ui/shared/navigation';

import { useDeleteNewsItemMutation } from '../hooks/newsQueries';

export function NewsMenu({ item: { id } }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeScreen = useCloseScreen();
  const confirmDelete = useConfirmDelete();
  const { showToast } = useToast();
  const deleteMutation = useDeleteNewsItemMutation(() => {
    closeScreen();
    showToast({ message: t('news.deleted') });
  });

  function deleteItem(): void {
    confirmDelete({
      title: t('news.deleteTitle'),
      message: t('news.deleteMessage'),
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <MenuButton
      color="onHero"
      title={t('news.item')}
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('NewsForm', { id }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteItem,
        },
      ]}
    />
  );
}
