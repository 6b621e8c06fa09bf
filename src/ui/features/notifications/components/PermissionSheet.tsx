import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption, IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { ScrollContent, Sheet } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { useNotificationKinds } from '../hooks/useNotificationKinds';

const exampleCount = 3;

interface PermissionSheetProps {
  onAccept: () => void;
  onClose: () => void;
}

/** The permission rationale. It precedes the system prompt, which can be shown only once. */
export function PermissionSheet({ onAccept, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const examples = useNotificationKinds().slice(0, exampleCount);
  return (
    <Sheet
      title={t('notifications.rationaleTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('notifications.allow')} onPress={onAccept} />
          <Button variant="plain" label={t('notifications.notNow')} onPress={onClose} />
        </>
      }
    >
      <ScrollContent gap="md">
        <RowGroup>
          {!member && (
            <ListRow
              leading={<IconTile icon="star-outline" tone="duty" />}
              title={t('teams.favouritesTitle')}
              subtitle={t('notifications.teams.hint')}
            />
          )}
          {examples.map(({ kind, label, hint, ...tileProps }) => (
            <ListRow
              key={kind}
              leading={<IconTile {...tileProps} />}
              title={label}
              subtitle={hint}
            />
          ))}
        </RowGroup>
        <Caption>{t('notifications.rationaleHint')}</Caption>
      </ScrollContent>
    </Sheet>
  );
}
