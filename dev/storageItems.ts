import type { Session } from '@data/SessionManager';

export const offlineKey = 'preview-offline';

/** Overrides the fake push token, so that two browser contexts are two devices. */
export const pushTokenKey = 'preview-push-token';

export const fakeTokenKey = 'fake-keychain-token';
export const fakeSignOutsKey = 'fake-keychain-sign-outs';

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
