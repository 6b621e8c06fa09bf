import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption, Stack } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';

import { useRevokeCalendarFeedMutation } from '../hooks/calendarFeedQueries';

export function FeedRevocation(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revokeMutation = useRevokeCalendarFeedMutation();

  function confirmRevocation(): void {
    confirm({
      title: t('calendar.feed.revokeTitle'),
      message: t('calendar.feed.revokeMessage'),
      confirmLabel: t('calendar.feed.revoke'),
      isDestructive: true,
      onConfirm: () => revokeMutation.mutate({}),
    });
  }

  return (
    <Stack>
      <Button
        variant="danger"
        label={t('calendar.feed.revoke')}
        isLoading={revokeMutation.isPending}
        onPress={confirmRevocation}
      />
      <Caption>{t('calendar.feed.automaticRevocation')}</Caption>
    </Stack>
  );
}
