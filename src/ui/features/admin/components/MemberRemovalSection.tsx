import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@stickside/contract';
import { ListRow, RowGroup, SectionHeader, Stack, type IconName } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { useRootNavigation } from '@ui/shared/navigation';

import { useAnonymizeMemberMutation, useDeactivateMemberMutation } from '../hooks/memberQueries';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';
import { DeleteRow } from './DeleteRow';

/** Deactivate, anonymise and delete, in order of increasing data loss. */
export function MemberRemovalSection({ member }: { member: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { confirmChange } = useChangeConfirmation();
  const { showToast } = useToast();
  const { id, name } = member;
  const isActive = member.status === 'active';
  const mutations = {
    deactivate: useDeactivateMemberMutation(),
    anonymize: useAnonymizeMemberMutation(() => {
      navigation.goBack();
      showToast({ message: t('admin.member.anonymized', { name }) });
    }),
  };

  function renderAction(action: keyof typeof mutations, icon: IconName, hint: string): ReactNode {
    const label = t(`admin.member.${action}`);
    const confirmAction = (): void =>
      confirmChange(
        { type: 'deactivateMember', id },
        {
          title: t(`admin.member.${action}Title`, { name }),
          message: t(`admin.member.${action}Message`),
          confirmLabel: label,
          isDestructive: true,
          onConfirm: () => mutations[action].mutate({ params: { id } }),
        },
      );
    return (
      <ListRow
        icon={icon}
        title={label}
        subtitle={hint}
        hasChevron={false}
        onPress={confirmAction}
      />
    );
  }

  return (
    <Stack>
      {isActive && <SectionHeader title={t('admin.member.removal')} />}
      <RowGroup>
        {isActive && renderAction('deactivate', 'account-off-outline', t('admin.keepsHistory'))}
        {renderAction('anonymize', 'incognito', t('admin.member.anonymizeHint'))}
        <DeleteRow kind="member" target={member} />
      </RowGroup>
    </Stack>
  );
}
