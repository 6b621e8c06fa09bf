import type { Feature } from '@ui/shared/navigation';

import { PoulesScreen } from './screens/PoulesScreen';
import { StandingsFormScreen } from './screens/StandingsFormScreen';

export const standingsFeature: Feature = {
  screens: { Poules: () => PoulesScreen, StandingsForm: () => StandingsFormScreen },
};
