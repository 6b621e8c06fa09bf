import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppStatus, MemberProfile } from '@stickside/contract';
import { Button, ListRow, RowGroup } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';

import { useInviteMembersMutation } from '../hooks/invitationQueries';

/** The invitation of a member who is not on the app. It renders nothing for other members. */
export function AppStatusRow({
  member: { id, name, appStatus },
}: {
  member: MemberProfile;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const inviteMutation = useInviteMembersMutation();
  if (!appStatus || appStatus.isOnApp) return null;

  function describeStatus({ hasEmail, canInvite, invitedAt }: AppStatus): string {
    if (!hasEmail) return t('invitations.noEmailHint');
    if (!invitedAt) return t('invitations.notInvited');
    const date = formatDate(invitedAt);
    return t(canInvite ? 'invitations.invitedOn' : 'invitations.invitedRecently', { date });
  }

  function confirmInvitation(): void {
    confirm({
      title: t('invitations.inviteTitle', { name }),
      message: t('invitations.inviteMessage'),
      confirmLabel: t('invitations.invite'),
      onConfirm: () => inviteMutation.mutate({ body: { memberIds: [id] } }),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="cellphone-arrow-down"
        title={t('invitations.notOnApp')}
        subtitle={describeStatus(appStatus)}
        action={
          appStatus.canInvite && (
            <Button
              label={t('invitations.invite')}
              size="small"
              isLoading={inviteMutation.isPending}
              onPress={confirmInvitation}
            />
          )
        }
      />
    </RowGroup>
  );
}
