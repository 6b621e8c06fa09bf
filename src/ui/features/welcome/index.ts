import type { Feature } from '@ui/shared/navigation';

import { ClubPickerScreen } from './screens/ClubPickerScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const welcomeFeature: Feature = {
  screens: { Welcome: () => WelcomeScreen, ClubPicker: () => ClubPickerScreen },
};
