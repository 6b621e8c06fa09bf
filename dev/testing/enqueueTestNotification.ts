import {
  enqueueNotification,
  type Notification,
} from '@server/modules/notifications/enqueueNotification';

import type { TestClub } from './factories/clubs';

/** Returns news for the whole club, unless `overrides` differ. */
export function buildNotification(club: TestClub, overrides?: Partial<Notification>): Notification {
  return {
    kind: 'news',
    audience: 'club',
    target: { type: 'agenda', id: club.id },
    texts: {
      en: { title: 'Pitch closed', body: 'It is frozen' },
      nl: { title: 'Veld gesloten', body: 'Het is bevroren' },
    },
    ...overrides,
  };
}

export function enqueueTestNotification(
  club: TestClub,
  { actorId, ...overrides }: Partial<Notification> & { actorId?: string } = {},
): Promise<void> {
  const caller = { club, memberId: actorId ?? null };
  return enqueueNotification({ db: club.db, caller }, buildNotification(club, overrides));
}
