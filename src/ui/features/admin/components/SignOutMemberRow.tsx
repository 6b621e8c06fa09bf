import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberReference } from '@stickside/contract';
import { ListRow, RowGroup } from '@ui/shared/components';
import { useConfirm, useToast } from '@ui/shared/feedback';

import { useSignOutMemberMutation } from '../hooks/memberQueries';

export function SignOutMemberRow({ member: { id, name } }: { member: MemberReference }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const signOutMutation = useSignOutMemberMutation(() =>
    showToast({ message: t('admin.member.signedOut', { name }) }),
  );

  function confirmSignOut(): void {
    confirm({
      title: t('admin.member.signOutTitle', { name }),
      message: t('admin.member.signOutMessage'),
      confirmLabel: t('admin.member.signOut'),
      isDestructive: true,
      onConfirm: () => signOutMutation.mutate({ params: { id } }),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="cellphone-remove"
        title={t('admin.member.signOut')}
        subtitle={t('admin.member.signOutHint')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
    </RowGroup>
  );
}
