import type { Feature } from '@ui/shared/navigation';

import { ImportScreen } from './screens/ImportScreen';

export const importsFeature: Feature = { screens: { Import: () => ImportScreen } };
