import type { Feature } from '@ui/shared/navigation';

import { PlayerProfileScreen } from './screens/PlayerProfileScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export const profileFeature: Feature = {
  screens: { PlayerProfile: () => PlayerProfileScreen, Profile: () => ProfileScreen },
};
