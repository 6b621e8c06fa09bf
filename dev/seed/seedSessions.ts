import { createSession } from '@server/modules/auth/sessions';

import { demoLogins } from '../demoLogins';
import { getLocalInstant, type DemoClub } from './DemoClub';

/** Gives the parent two other devices to sign out. Their tokens are discarded. */
export async function seedSessions(demo: DemoClub): Promise<void> {
  const memberId = demo.getId(demoLogins.parent.name);
  await createSession(demo.db, memberId, getLocalInstant(demo, -1, '20:15'), 'iPad');
  await createSession(demo.db, memberId, getLocalInstant(demo, -40, '09:30'), 'Google Pixel 7');
}
