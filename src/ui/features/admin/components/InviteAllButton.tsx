import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';

import { useInviteAllMembersMutation } from '../hooks/invitationQueries';

interface InviteAllButtonProps {
  invitableCount: number;
  hasStoreLink: boolean;
}

export function InviteAllButton({ invitableCount, hasStoreLink }: InviteAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const inviteMutation = useInviteAllMembersMutation();
  const label = t('invitations.inviteAll', { count: invitableCount });

  function confirmInvitations(): void {
    const message = t('invitations.inviteMessage');
    confirm({
      title: `${label}?`,
      message: hasStoreLink ? message : `${message}\n\n${t('invitations.noStoreLink')}`,
      confirmLabel: t('invitations.invite'),
      onConfirm: () => inviteMutation.mutate({}),
    });
  }

  return <Button label={label} isLoading={inviteMutation.isPending} onPress={confirmInvitations} />;
}
