import type { Feature } from '@ui/shared/navigation';

import { LanguageSyncTask } from './components/LanguageSyncTask';
import { MoreScreen } from './screens/MoreScreen';

export const moreFeature: Feature = {
  tabs: { More: () => MoreScreen },
  SessionTask: LanguageSyncTask,
};
