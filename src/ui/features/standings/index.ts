import type { Feature } from '@ui/shared/navigation';

import { StandingsFormScreen } from './screens/StandingsFormScreen';

export const standingsFeature: Feature = {
  screens: { StandingsForm: () => StandingsFormScreen },
};
