import type { Feature } from '@ui/shared/navigation';

import { TrainingDetailScreen } from './screens/TrainingDetailScreen';
import { TrainingFormScreen } from './screens/TrainingFormScreen';

export const trainingsFeature: Feature = {
  screens: { TrainingDetail: () => TrainingDetailScreen, TrainingForm: () => TrainingFormScreen },
};
