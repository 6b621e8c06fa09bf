import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { CalendarService } from '@domain/services/CalendarService';

export type CalendarAccess = Pick<CalendarService, 'hasAccess' | 'requestAccess'>;

const permissions: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CALENDARS]
    : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];

function areAllGranted(statuses: Record<Permission, PermissionStatus>): boolean {
  return permissions.every(permission => statuses[permission] === RESULTS.GRANTED);
}

/** The calendar library's own request predates iOS 17 and cannot obtain full access. */
export const calendarAccess: CalendarAccess = {
  hasAccess: async () => areAllGranted(await checkMultiple(permissions)),
  requestAccess: async () => areAllGranted(await requestMultiple(permissions)),
};
