import type { Feature } from '@ui/shared/navigation';

import { ClubScreen } from './screens/ClubScreen';

export const clubFeature: Feature = { tabs: { Club: () => ClubScreen } };
