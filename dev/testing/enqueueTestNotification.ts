import { getClub } from '@server/modules/directory/clubQueries';
import {
  enqueueNotification,
  type Notification,
} from '@server/modules/notifications/enqueueNotifications';

import type { TestClub } from './factories/clubs';
import { joinTransaction } from './runAsJob';

/** Returns news for the whole club, unless `overrides` differ. */
function buildNotification(club: TestClub, overrides?: Partial<Notification>): Notification {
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

/** Enqueues in `club.db` when that is a transaction, and otherwise in a new one. */
export async function enqueueTestNotification(
  club: TestClub,
  { actorId, ...overrides }: Partial<Notification> & { actorId?: string } = {},
): Promise<void> {
  const context = {
    club: await getClub(club.db, club.id),
    now: club.clock.now(),
    caller: actorId === undefined ? undefined : { memberId: actorId },
  };
  await joinTransaction(club.db, db =>
    enqueueNotification({ ...context, db }, buildNotification(club, overrides)),
  );
}
