import type { Feature } from '@ui/shared/navigation';

import { SponsorFormScreen } from './screens/SponsorFormScreen';
import { SponsorsScreen } from './screens/SponsorsScreen';

export const sponsorsFeature: Feature = {
  screens: { Sponsors: () => SponsorsScreen, SponsorForm: () => SponsorFormScreen },
};
