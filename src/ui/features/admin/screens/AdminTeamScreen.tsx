import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  Stack,
  Typography,
} from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { DetailScreen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { DeleteRow } from '../components/DeleteRow';
import { InactiveNotice } from '../components/InactiveNotice';
import { RolesSection } from '../components/RolesSection';
import { useTeamPlayersQuery, useUpdateTeamMutation } from '../hooks/teamQueries';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';

export function AdminTeamScreen({ navigation, route }: ScreenProps<'AdminTeam'>): ReactNode {
  const { t } = useTranslation();
  const { confirmChange } = useChangeConfirmation();
  const params = { id: route.params.team.id };
  const query = useTeamPlayersQuery(params.id);
  const updateMutation = useUpdateTeamMutation();
  const detail = query.data?.team;
  const { id, name } = detail ?? route.params.team;

  function archiveTeam(): void {
    confirmChange(
      { type: 'archiveTeam', id },
      {
        title: t('admin.team.archiveTitle', { name }),
        message: t('admin.team.archiveMessage'),
        confirmLabel: t('admin.team.archive'),
        isDestructive: true,
        onConfirm: () => updateMutation.mutate({ params, body: { isArchived: true } }),
      },
    );
  }

  return (
    <DetailScreen
      title={t('admin.team.title')}
      scrolledTitle={name}
      query={query}
      action={
        detail && (
          <IconButton
            icon="pencil-outline"
            color="onHero"
            label={t('admin.team.edit')}
            onPress={() => navigation.navigate('TeamForm', { team: detail })}
          />
        )
      }
      hero={
        <>
          <TeamName teamId={id} name={name} variant="title" isOnHero />
          <Typography color="onHeroMuted">
            {joinDetails(detail?.category, detail?.pouleName)}
          </Typography>
        </>
      }
    >
      {({ team, items }) => (
        <>
          {team.isArchived && (
            <InactiveNotice
              kind="team"
              isLoading={updateMutation.isPending}
              onRestore={() => updateMutation.mutate({ params, body: { isArchived: false } })}
            />
          )}
          <RolesSection
            owner={{ teamId: id }}
            memberships={items.map(member => ({ team, member, roles: member.roles }))}
            isReadOnly={team.isArchived}
          />
          <Stack>
            {!team.isArchived && <SectionHeader title={t('admin.team.removal')} />}
            <RowGroup>
              {!team.isArchived && (
                <ListRow
                  icon="archive-outline"
                  title={t('admin.team.archive')}
                  subtitle={t('admin.keepsHistory')}
                  hasChevron={false}
                  onPress={archiveTeam}
                />
              )}
              <DeleteRow kind="team" target={team} />
            </RowGroup>
          </Stack>
        </>
      )}
    </DetailScreen>
  );
}
