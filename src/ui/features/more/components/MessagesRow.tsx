import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@ui/shared/components';
import { UnreadTag } from '@ui/shared/messages/UnreadTag';
import { useRootNavigation } from '@ui/shared/navigation';

import { useUnreadMessageCount } from '../hooks/moreQueries';

export function MessagesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <ListRow
      icon="message-outline"
      title={t('more.messages')}
      trailing={unreadCount > 0 && <UnreadTag count={unreadCount} />}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
