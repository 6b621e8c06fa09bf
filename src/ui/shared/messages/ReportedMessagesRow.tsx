import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Tag } from '../components';
import { useRootNavigation } from '../navigation';

/** Opens the admins' list of reported messages, of which there are `count`. */
export function ReportedMessagesRow({ count = 0 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="message-alert-outline"
      title={t('admin.menu.reportedMessages')}
      trailing={
        count > 0 && <Tag tone="danger" label={t('messages.reports.openCount', { count })} />
      }
      onPress={() => navigation.navigate('ReportedMessages')}
    />
  );
}
