import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { useConfirm, useToast } from '@ui/shared/feedback';
import { MenuButton } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

export function NewsMenu({ item: { id } }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const deleteItem = useRouteMutation('deleteNewsItem', {
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('news.deleted') });
    },
  });

  function confirmDelete(): void {
    confirm({
      title: t('news.deleteTitle'),
      message: t('news.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteItem.mutate({ params: { id } }),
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
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
