import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeamReference } from '@stickside/contract';
import { Icon, Touchable } from '@ui/shared/components';

import { useFavouriteToggle } from '../hooks/useFavouriteToggle';

export function StarIcon({
  isFavourite,
  isOnHero,
}: {
  isFavourite: boolean;
  isOnHero?: boolean;
}): ReactNode {
  return isFavourite ? (
    <Icon name="star" color={isOnHero ? 'favouriteOnHero' : 'favourite'} />
  ) : (
    <Icon name="star-outline" color={isOnHero ? 'onHero' : 'outline'} />
  );
}

export function StarButton({
  team,
  isOnHero,
}: {
  team: TeamReference;
  isOnHero?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(team.id);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('teams.follow', { name: team.name })}
      aria-checked={isFavourite}
      onPress={toggleFavourite}
      style={styles.button}
    >
      <StarIcon isFavourite={isFavourite} isOnHero={isOnHero} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
