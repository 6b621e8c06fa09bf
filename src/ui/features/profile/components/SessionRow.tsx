import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionSummary } from '@stickside/contract';
import { useSignOut } from '@ui/shared/accounts/useSignOut';
import { Button, Caption, ListRow } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';

import { useRevokeSessionMutation } from '../hooks/accountQueries';

export function SessionRow({ session }: { session: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const revokeMutation = useRevokeSessionMutation();
  const { id, isCurrent, deviceName, platform = 'unknown', createdAt, lastSeenAt } = session;
  const formatDay = (instant: string): string =>
    formatRelativeDay(instant)?.toLowerCase() ?? formatDate(instant);
  const name = deviceName ?? t(`profile.sessions.platforms.${platform}`);
  const usage = isCurrent
    ? t('profile.sessions.current')
    : t('profile.sessions.lastSeen', { date: formatDay(lastSeenAt) });

  function confirmRevocation(): void {
    confirm({
      title: t('profile.sessions.revokeTitle', { name }),
      message: t('profile.sessions.revokeMessage'),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
      onConfirm: () => revokeMutation.mutate({ params: { id } }),
    });
  }

  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={
        <>
          <Caption color={isCurrent ? 'primary' : 'textMuted'}>{usage}</Caption>
          <Caption>{t('profile.sessions.since', { date: formatDay(createdAt) })}</Caption>
        </>
      }
      action={
        <Button
          variant="danger"
          size="small"
          label={t('more.signOut')}
          accessibilityLabel={`${t('more.signOut')}: ${name}, ${usage}`}
          isLoading={revokeMutation.isPending}
          onPress={isCurrent ? signOut : confirmRevocation}
        />
      }
    />
  );
}
