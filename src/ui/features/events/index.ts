import type { Feature } from '@ui/shared/navigation';

import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';

export const eventsFeature: Feature = {
  screens: { EventDetail: () => EventDetailScreen, EventForm: () => EventFormScreen },
};
