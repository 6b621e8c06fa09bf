import { personalTeamFixture } from '../fakeServer/fixtures/teams';
import { enterText, press, type TestApp } from './TestApp';

/** Launches `app` with `team` as the club's only team, and opens its page from the Teams tab. */
export async function openTeamPage(app: TestApp, team = personalTeamFixture): Promise<void> {
  app.server.respond('listTeams', { items: [team] });
  await app.launch();
  await press('Teams');
  // A search lists a personal team once.
  await enterText('Search teams', team.name);
  await press(new RegExp(team.name));
}
