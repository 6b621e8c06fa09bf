import { createSession } from '@server/modules/auth/sessions';

import { demoLogins } from '../demoLogins';
import { getDemoInstant, type DemoClub } from './DemoClub';

/** Gives the parent two other devices to sign out. Their tokens are discarded. The iPad follows a team. */
export async function seedSessions(demo: DemoClub): Promise<void> {
  const memberId = demo.getId(demoLogins.parent.name);
  await createSession(demo.db, memberId, getDemoInstant(demo, -1, '20:15'), 'iPad');
  await createSession(demo.db, memberId, getDemoInstant(demo, -40, '09:30'), 'Google Pixel 7');
  await demo.db
    .insertInto('devices')
    .values(eb => ({
      clubId: demo.clubId,
      sessionId: eb
        .selectFrom('sessions')
        .select('sessions.id')
        .where(session => session.and({ memberId, deviceName: 'iPad' })),
      platform: 'ios',
      token: `demo-ipad-${memberId}`,
      favouriteTeamIds: [demo.getId('Dames 1')],
    }))
    .execute();
}
