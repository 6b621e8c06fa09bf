import type { RouteDefinition } from '../core/defineRoute';
import type { ErrorCode } from '../errors';
import { routes, type RouteName } from '../routes';

const repeatErrorCodes: Partial<Record<RouteName, ErrorCode>> = {
  declineTask: 'forbidden',
  deleteMe: 'unauthenticated',
  sendReminder: 'reminderTooSoon',
  signOut: 'unauthenticated',
};

/** Returns the error that a write to `routeName` can get because an equal one has succeeded. */
export function getRepeatErrorCode(routeName: RouteName): ErrorCode | undefined {
  const { response }: RouteDefinition = routes[routeName];
  return repeatErrorCodes[routeName] ?? (response ? undefined : 'notFound');
}
