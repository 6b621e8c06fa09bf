import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, ListRow, RowGroup, Section, Stack, Typography } from '@ui/shared/components';
import { DetailScreen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { formatRoles } from '@ui/shared/teams/memberLabels';
import { TeamName } from '@ui/shared/teams/TeamName';

import { ContactActions } from '../components/ContactActions';
import { ParentsSection } from '../components/ParentsSection';
import { SeasonSections } from '../components/SeasonSections';
import { ShirtNumbers } from '../components/ShirtNumbers';
import { useProfileQuery } from '../hooks/profileQueries';

export function PlayerProfileScreen({
  navigation,
  route,
}: ScreenProps<'PlayerProfile'>): ReactNode {
  const { t } = useTranslation();
  const query = useProfileQuery(route.params.id);
  const name = query.data?.name ?? route.params.name ?? '';
  return (
    <DetailScreen
      scrolledTitle={name}
      query={query}
      hero={
        <Stack style={styles.hero}>
          <Avatar name={name} photoUrl={query.data?.photoUrl} size="large" isOnHero />
          <Typography role="heading" variant="title" color="onHero" align="center">
            {name}
          </Typography>
          <ShirtNumbers teams={query.data?.teams ?? []} />
        </Stack>
      }
    >
      {profile => (
        <>
          <ContactActions profile={profile} />
          <ParentsSection profile={profile} />
          <Section title={t('common.tabs.Teams')} size="large">
            <RowGroup>
              {profile.teams.length === 0 && (
                <ListRow icon="account-group-outline" title={t('profile.noTeams')} />
              )}
              {profile.teams.map(({ roles, ...team }) => (
                <ListRow
                  key={team.id}
                  title={<TeamName teamId={team.id} name={team.name} />}
                  subtitle={formatRoles(t, roles)}
                  onPress={() => navigation.navigate('Team', { team })}
                />
              ))}
            </RowGroup>
          </Section>
          <SeasonSections profile={profile} />
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
