import type { Feature } from '@ui/shared/navigation';

import { FavouritesScreen } from './screens/FavouritesScreen';
import { TeamScreen } from './screens/TeamScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export const teamsFeature: Feature = {
  tabs: { Teams: () => TeamsScreen },
  screens: { Favourites: () => FavouritesScreen, Team: () => TeamScreen },
};
