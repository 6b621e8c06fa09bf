import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@stickside/contract';
import { useAccountDeletionDialog } from '@ui/shared/accounts/accountDeletionQueries';
import { ListRow, RowGroup, SectionHeader, Stack } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { useCloseScreen } from '@ui/shared/navigation';

import { useAnonymizeMemberMutation, useDeactivateMemberMutation } from '../hooks/memberQueries';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';
import { DeleteRow } from './DeleteRow';

/** Deactivate, anonymise and delete, in order of increasing data loss. */
export function MemberRemovalSection({ member }: { member: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { confirmChange } = useChangeConfirmation();
  const { showToast } = useToast();
  const { id, name } = member;
  const isActive = member.status === 'active';
  const mutations = {
    deactivate: useDeactivateMemberMutation(),
    anonymize: useAnonymizeMemberMutation(() => {
      closeScreen();
      showToast({ message: t('admin.member.anonymized', { name }) });
    }),
  };

  const change = { type: 'deactivateMember', id } as const;
  const anonymizeDialog = useAccountDeletionDialog(
    id,
    {
      title: t('admin.member.anonymizeTitle', { name }),
      message: t('admin.member.anonymizeMessage'),
      confirmLabel: t('admin.member.anonymize'),
      onConfirm: () => mutations.anonymize.mutate({ params: { id } }),
    },
    dialog => confirmChange(change, dialog),
  );

  function confirmDeactivation(): void {
    confirmChange(change, {
      title: t('admin.member.deactivateTitle', { name }),
      message: t('admin.member.deactivateMessage'),
      confirmLabel: t('admin.member.deactivate'),
      isDestructive: true,
      onConfirm: () => mutations.deactivate.mutate({ params: { id } }),
    });
  }

  return (
    <Stack>
      {isActive && <SectionHeader title={t('admin.member.removal')} />}
      <RowGroup>
        {isActive && (
          <ListRow
            icon="account-off-outline"
            title={t('admin.member.deactivate')}
            subtitle={t('admin.keepsHistory')}
            hasChevron={false}
            onPress={confirmDeactivation}
          />
        )}
        <ListRow
          icon="incognito"
          title={t('admin.member.anonymize')}
          subtitle={t('admin.member.anonymizeHint')}
          hasChevron={false}
          onPress={anonymizeDialog.showDialog}
        />
        <DeleteRow kind="member" target={member} />
      </RowGroup>
    </Stack>
  );
}
