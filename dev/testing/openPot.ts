import type { PotEntryInput } from '@stickside/contract';

import { buildPot, buildPotEntry } from '../fakeServer/fixtures/pot';
import { memberFixture } from '../fakeServer/fixtures/session';
import { advanceTimers, press, TestApp } from './TestApp';

export function acceptEntries({ server }: TestApp): void {
  server.respond('createPotEntry', ({ body }) => buildPotEntry(body));
  server.respond('createPotRound', ({ body }) => ({ items: body.drinks.map(buildPotEntry) }));
}

export function getSentEntries({ server }: TestApp): PotEntryInput[] {
  return server.getRequests('createPotEntry').map(({ body }) => body);
}

export function countEntryIds(app: TestApp): number {
  return new Set(getSentEntries(app).map(entry => entry.id)).size;
}

export async function navigateToPot(): Promise<void> {
  await press('More');
  await press('Pot');
  await advanceTimers(50);
}

export async function openPot(
  pot = buildPot(),
  listedPots = [pot],
  { isAdmin = false } = {},
): Promise<TestApp> {
  const familyRoles = listedPots.map(({ team }) => ({
    teamId: team.id,
    teamName: team.name,
    memberId: memberFixture.id,
    role: 'player' as const,
  }));
  const app = new TestApp({ member: { familyRoles, isAdmin } });
  app.server.respond('listPots', { items: listedPots });
  app.server.respond('getPot', pot);
  app.server.respond('voidPotEntry', ({ params }) => buildPotEntry({ ...params, voided: true }));
  app.server.respond('voidPotRound', { items: [] });
  acceptEntries(app);
  await app.launch();
  await navigateToPot();
  return app;
}
