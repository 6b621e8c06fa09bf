import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeamReference } from '@stickside/contract';
import { Icon, Touchable } from '@ui/shared/components';
import { useIsFavouriteTeam } from '@ui/shared/teams/useTeamMarker';

import { useSubscriptionToggle } from '../hooks/useSubscriptionToggle';

interface BellButtonProps {
  team: TeamReference;
  isOnHero?: boolean;
}

/** The switch for a team's notifications. Rendered only for a favourite. */
export function BellButton({ team, isOnHero }: BellButtonProps): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavouriteTeam(team.id);
  const { isSubscribed, toggleSubscription } = useSubscriptionToggle(team);
  if (!isFavourite) return null;
  return (
    <Touchable
      role="switch"
      aria-label={t('notifications.teams.switchLabel', { name: team.name })}
      aria-checked={isSubscribed}
      onPress={toggleSubscription}
      style={styles.button}
    >
      {isSubscribed ? (
        <Icon name="bell" size={22} color={isOnHero ? 'onHero' : 'primary'} />
      ) : (
        <Icon name="bell-off-outline" size={22} color={isOnHero ? 'onHeroMuted' : 'outline'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
