import type { Session } from '@data/SessionManager';

export const fakeTokenKey = 'fake-keychain-token';

/** Returns the storage items of a fake phone on which `session` has already started. */
export function buildSessionItems(
  session: Session,
  token: string,
  favouriteTeamIds: string[] = [],
): Record<string, string> {
  return {
    'stickside.session': JSON.stringify(session),
    'stickside.favourites': JSON.stringify({ [session.club.id]: favouriteTeamIds }),
    ...(session.member && { [fakeTokenKey]: token }),
  };
}
