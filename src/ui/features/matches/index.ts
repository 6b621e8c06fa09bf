import type { Feature } from '@ui/shared/navigation';

import { MatchDetailScreen } from './screens/MatchDetailScreen';
import { MatchFormScreen } from './screens/MatchFormScreen';

export const matchesFeature: Feature = {
  screens: { MatchDetail: () => MatchDetailScreen, MatchForm: () => MatchFormScreen },
};
