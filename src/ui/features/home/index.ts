import type { Feature } from '@ui/shared/navigation';

import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: Feature = { tabs: { Home: () => HomeScreen } };
