import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PouleSummary } from '@stickside/contract';
import { ListRow } from '@ui/shared/components';
import { useConfirmDelete } from '@ui/shared/feedback';
import { MenuButton } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { TeamNameList } from '@ui/shared/teams/TeamName';

import { useDeletePouleMutation } from '../hooks/pouleQueries';

export function PouleRow({
  poule,
  onEdit,
}: {
  poule: PouleSummary;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirmDelete = useConfirmDelete();
  const deleteMutation = useDeletePouleMutation();
  const { id, name, teams } = poule;

  function deletePoule(): void {
    confirmDelete({
      title: t('standings.deletePouleTitle', { name }),
      message: t('standings.deletePouleMessage'),
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={teams.length > 0 ? <TeamNameList teams={teams} /> : t('standings.noPouleTeams')}
      onPress={() => navigation.navigate('StandingsForm', { pouleId: id })}
      action={
        <MenuButton
          title={name}
          label={t('standings.pouleActions', { name })}
          color="textMuted"
          actions={[
            { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: deletePoule,
            },
          ]}
        />
      }
    />
  );
}
