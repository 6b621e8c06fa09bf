import type { Feature } from '@ui/shared/navigation';

import { CalendarSyncTask } from './components/CalendarSyncTask';

export const calendarFeature: Feature = { SessionTask: CalendarSyncTask };
