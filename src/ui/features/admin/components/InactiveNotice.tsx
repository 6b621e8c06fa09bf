import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow } from '@ui/shared/components';

const icons = { team: 'archive-outline', member: 'account-off-outline' } as const;

interface InactiveNoticeProps {
  kind: keyof typeof icons;
  isLoading: boolean;
  onRestore: () => void;
}

/** The notice of an archived team or a deactivated member, with a button for `onRestore`. */
export function InactiveNotice({ kind, isLoading, onRestore }: InactiveNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon={icons[kind]} tone="duty" />}
          title={t(`admin.${kind}.inactive`)}
          subtitle={t(`admin.${kind}.inactiveHint`)}
        />
      </Card>
      <Button
        label={t(`admin.${kind}.restore`)}
        icon="restore"
        variant="soft"
        isLoading={isLoading}
        onPress={onRestore}
      />
    </>
  );
}
