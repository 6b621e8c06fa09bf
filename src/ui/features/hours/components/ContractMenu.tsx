import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contract } from '@stickside/contract';
import { useConfirmDelete, useToast } from '@ui/shared/feedback';
import { MenuButton } from '@ui/shared/layout';
import { useCloseScreen, useRootNavigation } from '@ui/shared/navigation';

import { useDeleteContractMutation } from '../hooks/contractQueries';

export function ContractMenu({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeScreen = useCloseScreen();
  const confirmDelete = useConfirmDelete();
  const { showToast } = useToast();
  const { id, title, memberName, hasHours } = contract;
  const deleteMutation = useDeleteContractMutation(closeScreen);

  function deleteContract(): void {
    if (hasHours) {
      showToast({ kind: 'error', message: t('errors.contractHasHours') });
      return;
    }
    confirmDelete({
      title: t('hours.deleteContractTitle'),
      message: t('hours.deleteContractMessage', { name: memberName, title }),
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <MenuButton
      color="onHero"
      title={title}
      actions={[
        {
          label: t('hours.editContract'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ContractForm', { id }),
        },
        {
          label: t('hours.deleteContract'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteContract,
        },
      ]}
    />
  );
}
