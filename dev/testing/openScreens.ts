import type { AdminOverview, EventDetail, MatchDetail } from '@stickside/contract';

import { adminOverviewFixture, emptyPreviewFixture } from '../fakeServer/fixtures/admin';
import { buildMatchDetail } from '../fakeServer/fixtures/matches';
import { buildEventDetail } from '../fakeServer/fixtures/planning';
import { personalTeamFixture } from '../fakeServer/fixtures/teams';
import { enterText, press, TestApp } from './TestApp';

/** Launches `app` and opens More, Admin. */
export async function openAdmin(
  app = new TestApp({ member: { isAdmin: true } }),
  overview?: Partial<AdminOverview>,
): Promise<TestApp> {
  app.server.respond('getAdminOverview', { ...adminOverviewFixture, ...overview });
  app.server.respond('previewChange', emptyPreviewFixture);
  await app.launch();
  await press('More');
  await press('Admin');
  return app;
}

/** Launches `app` with `team` as the club's only team, and opens its page from the Teams tab. */
export async function openTeamPage(app: TestApp, team = personalTeamFixture): Promise<void> {
  app.server.respond('listTeams', { items: [team] });
  await app.launch();
  await press('Teams');
  // A search lists a personal team once.
  await enterText(/^Search teams/, team.name);
  await press(new RegExp(team.name));
}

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
  app.server.respond('updateAssignments', match);
  await app.launch();
  await press(new RegExp(match.fixture.away.name));
  app.server.hang('getMatch');
  return { app, match };
}

/** Opens an event from Home. */
export async function openEventDetail(
  overrides?: Partial<EventDetail>,
  appOptions?: ConstructorParameters<typeof TestApp>[0],
): Promise<TestApp> {
  const event = buildEventDetail(overrides);
  const app = new TestApp({ agenda: [event], ...appOptions });
  app.server.respond('getEvent', event);
  app.server.respond('updateEvent', event);
  app.server.respond('listLocations', { items: [], canCreate: true });
  await app.launch();
  await press(new RegExp(event.title));
  return app;
}

export async function pressMenuAction(label: string): Promise<void> {
  await press('More actions');
  await press(label);
}
