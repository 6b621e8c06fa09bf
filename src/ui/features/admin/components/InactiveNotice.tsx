import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow } from '@ui/shared/components';

const icons = { team: 'archive-outline', member: 'account-off-outline' } as const;

interface InactiveNoticeProps {
  kind: keyof typeof icons;
  isLoading: boolean;
  onRestore: () => void;
}

/** Says that a team is archived or a member is deactivated, and offers to undo that. */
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
