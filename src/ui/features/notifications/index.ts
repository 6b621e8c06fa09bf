import type { Feature } from '@ui/shared/navigation';

import { PushTask } from './components/PushTask';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export const notificationsFeature: Feature = {
  screens: { NotificationSettings: () => NotificationSettingsScreen },
  SessionTask: PushTask,
};
