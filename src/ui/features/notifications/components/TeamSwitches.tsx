import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, IconTile, ListRow, RowGroup, Section, Toggle } from '@ui/shared/components';
import { QueryContent } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useTeamOptionsQuery } from '@ui/shared/pickers/pickerQueries';
import { useRuntime } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { useSubscribedTeamIds } from '@ui/shared/teams/useSubscribedTeamIds';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

function SwitchRows({ teamIds }: { teamIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { favourites } = useRuntime();
  const subscribedTeamIds = useSubscribedTeamIds();
  const query = useTeamOptionsQuery();
  return (
    <QueryContent query={query}>
      {({ items }) => (
        <RowGroup>
          {items
            .filter(({ id }) => teamIds.includes(id))
            .map(({ id, name }) => (
              <ListRow
                key={id}
                title={<TeamName teamId={id} name={name} />}
                action={
                  <Toggle
                    label={t('notifications.teams.switchLabel', { name })}
                    isOn={subscribedTeamIds.includes(id)}
                    onChange={isOn => favourites.setSubscribed(id, isOn)}
                  />
                }
              />
            ))}
        </RowGroup>
      )}
    </QueryContent>
  );
}

/** A switch for each favourite team. */
export function TeamSwitches(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const teamIds = useFavouriteTeamIds();
  return (
    <Section title={t('teams.favouritesTitle')} detail={t('notifications.teams.scope')}>
      <Caption>{t('notifications.teams.hint')}</Caption>
      {teamIds.length > 0 ? (
        <SwitchRows teamIds={teamIds} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="star-outline" tone="duty" />}
            title={t('notifications.teams.pick')}
            onPress={() => navigation.navigate('Favourites')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
