import type { Feature } from '@ui/shared/navigation';

import { MoreScreen } from './screens/MoreScreen';

export const moreFeature: Feature = { tabs: { More: () => MoreScreen } };
