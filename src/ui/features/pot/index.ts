import type { Feature } from '@ui/shared/navigation';

import { PotHistoryScreen } from './screens/PotHistoryScreen';
import { PotScreen } from './screens/PotScreen';

export const potFeature: Feature = {
  screens: { Pot: () => PotScreen, PotHistory: () => PotHistoryScreen },
};
