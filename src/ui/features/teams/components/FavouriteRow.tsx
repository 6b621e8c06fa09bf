import type { ReactNode } from 'react';

import type { TeamReference } from '@stickside/contract';
import { ListRow } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import { StarIcon } from './StarButton';

/** A row of the favourite picker, all of which toggles the star. */
export function FavouriteRow({ team }: { team: TeamReference }): ReactNode {
  const { isFavourite, toggleFavourite } = useFavouriteToggle(team.id);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isFavourite}
      title={<TeamName teamId={team.id} name={team.name} />}
      trailing={<StarIcon isFavourite={isFavourite} />}
      hasChevron={false}
      onPress={toggleFavourite}
    />
  );
}
