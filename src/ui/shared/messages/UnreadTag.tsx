import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { maxUnreadCount } from '@stickside/contract';

import { Tag } from '../components';

export function UnreadTag({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const countText = count < maxUnreadCount ? String(count) : `${maxUnreadCount - 1}+`;
  return <Tag tone="primary" label={t('messages.unread', { countText })} />;
}
