import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PouleSummary } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { Inline, ListRow } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { MenuButton } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

export function PouleRow({
  poule,
  onEdit,
}: {
  poule: PouleSummary;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const deletePoule = useRouteMutation('deletePoule');
  const { id, name, teams } = poule;

  function confirmDeletion(): void {
    confirm({
      title: t('standings.deletePouleTitle', { name }),
      message: t('standings.deletePouleMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deletePoule.mutate({ params: { id } }),
    });
  }

  const teamNames = (
    <Inline wraps>
      {teams.map(team => (
        <TeamName key={team.id} teamId={team.id} name={team.name} variant="caption" />
      ))}
    </Inline>
  );
  return (
    <ListRow
      title={name}
      subtitle={teams.length > 0 ? teamNames : t('standings.noPouleTeams')}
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
              icon: 'delete-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      }
    />
  );
}
