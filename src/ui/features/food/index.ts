import type { Feature } from '@ui/shared/navigation';

import { FoodScreen } from './screens/FoodScreen';

export const foodFeature: Feature = { screens: { Food: () => FoodScreen } };
