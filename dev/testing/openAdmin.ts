import type { AdminOverview } from '@stickside/contract';

import { adminOverviewFixture } from '../fakeServer/fixtures/admin';
import { press, TestApp } from './TestApp';

/** Launches `app` and opens More, Admin. */
export async function openAdmin(
  app = new TestApp({ member: { isAdmin: true } }),
  overview?: Partial<AdminOverview>,
): Promise<TestApp> {
  app.server.respond('getAdminOverview', { ...adminOverviewFixture, ...overview });
  await app.launch();
  await press('More');
  await press('Admin');
  return app;
}
