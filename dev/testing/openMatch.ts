import type { MatchDetail } from '@stickside/contract';

import { buildMatchDetail } from '../fakeServer/fixtures/matches';
import { press, TestApp } from './TestApp';

/**
 * Opens a match from Home. Refetches hang afterwards, so the screen changes only through the
 * app's own cache updates.
 */
export async function openMatch(
  overrides?: Partial<MatchDetail>,
  appOptions?: ConstructorParameters<typeof TestApp>[0],
): Promise<{ app: TestApp; match: MatchDetail }> {
  const match = buildMatchDetail(overrides);
  const app = new TestApp({ agenda: [match], ...appOptions });
  app.server.respond('getMatch', match);
  app.server.respond('updateMatch', match);
  await app.launch();
  await press(new RegExp(match.fixture.away.name));
  app.server.hang('getMatch');
  return { app, match };
}

export async function pressMenuAction(label: string): Promise<void> {
  await press('More actions');
  await press(label);
}
