import { screen } from '@testing-library/react-native';

import {
  buildFamily,
  buildRotaTask,
  buildSeasonMatch,
  buildTeamTasks,
} from '@dev/fakeServer/fixtures/duties';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { advanceTimers, enterText, pickDateTime, press } from '@dev/testing/TestApp';
import type { Task, TeamRole } from '@stickside/contract';

const bakker = buildFamily('Anouk Bakker', 'Noor Bakker');
const smit = buildFamily('Marieke Smit', 'Isa Smit');
const pastMatch = buildSeasonMatch('2027-03-06', 'away');
const awayMatch = buildSeasonMatch('2027-03-20', 'away');
const homeMatch = buildSeasonMatch('2027-03-27', 'home');
const driverTask = buildRotaTask(awayMatch, 'Driver', bakker);
const openTask = buildRotaTask(homeMatch, 'Fruit');
const seasonTasks = [buildRotaTask(pastMatch, 'Driver', bakker), driverTask, openTask];

async function openDuties(items: Task[], role: TeamRole = 'player') {
  const familyRoles = memberFixture.familyRoles.map(entry => ({ ...entry, role }));
  const { app } = await openMatch({}, { member: { familyRoles } });
  app.server.respond(
    'listTeamTasks',
    buildTeamTasks({
      items,
      families: [bakker, smit],
      activities: [pastMatch, awayMatch, homeMatch],
    }),
  );
  await press("The season's duties");
  app.server.hang('listTeamTasks');
  return app;
}

describe('the Duties screen', () => {
  it('lists the upcoming matches before the earlier ones', async () => {
    await openDuties(seasonTasks);

    const dates = screen.getAllByText(/^Sat \d+ March$/).map(({ props }) => props.children);

    expect(dates).toEqual(['Sat 20 March', 'Sat 27 March', 'Sat 6 March']);
  });

  it("shows each family's duties of the season", async () => {
    await openDuties(seasonTasks);

    await press('By family');

    expect(screen.getByText('Driver: 6 Mar, 20 Mar')).toBeVisible();
    expect(screen.getByText('None')).toBeVisible();
  });

  it('counts the duty of a member outside the families', async () => {
    await openDuties([buildRotaTask(awayMatch, 'Driver', buildFamily('Pieter Mulder', ''))]);

    await press('By family');

    expect(screen.getByText('Pieter Mulder')).toBeVisible();
  });

  it.each([
    [
      'By match',
      'Sat 20 March · Away at Kievit\nDriver: Anouk Bakker\n\nSat 27 March · Home against Kievit\nFruit: Nobody yet',
    ],
    ['By family', 'Anouk Bakker\nDriver: 20\u00a0Mar'],
  ])('shares the upcoming duties of the tab "%s"', async (tabName, expectedText) => {
    const app = await openDuties(seasonTasks);
    await press(tabName);

    await press('Share the duties');

    expect(app.services.shareSheet.sharedTexts).toEqual([`Duties · Dames 2\n\n${expectedText}`]);
  });

  it('shows an acceptance before the refetch', async () => {
    const app = await openDuties([{ ...driverTask, canAccept: true }]);
    app.server.respond('acceptTask', { ...driverTask, state: 'accepted' });

    await press('Accept: Driver');

    expect(screen.getByText('Accepted')).toBeVisible();
  });

  it('has an empty state and no rota for a player', async () => {
    await openDuties([]);

    expect(screen.getByText('No duties yet')).toBeVisible();
    expect(screen.queryByText('Fill the season')).toBeNull();
  });
});

describe('Fill the season', () => {
  const previewedTasks = [driverTask, buildRotaTask(homeMatch, 'Fruit', smit)];

  async function openRota(items = previewedTasks) {
    const { server } = await openDuties([], 'manager');
    server.respond('fillRota', { items });
    await press('Fill the season');
    async function getLastBody() {
      await advanceTimers(300);
      await advanceTimers(50);
      return server.getRequests('fillRota').at(-1)?.body;
    }
    return { server, getLastBody };
  }

  it('previews drivers and fruit up to the last match', async () => {
    const { getLastBody } = await openRota();

    expect(await getLastBody()).toMatchObject({
      endDate: '2027-03-27',
      slots: [{ title: 'Driver' }, { title: 'Fruit' }],
    });
    expect(screen.getByText('1 for each family this season')).toBeVisible();
    expect(screen.getAllByText('1 new')).toHaveLength(2);
  });

  it('saves the previewed assignments and lists them', async () => {
    const { getLastBody } = await openRota();

    await press('Assign 2 duties');

    expect((await getLastBody())?.expectedAssignments).toEqual([
      { matchId: awayMatch.id, title: 'Driver', assigneeId: bakker.id },
      { matchId: homeMatch.id, title: 'Fruit', assigneeId: smit.id },
    ]);
    expect(screen.getAllByText('Asked')).toHaveLength(2);
  });

  it('omits a task whose count is 0', async () => {
    const { getLastBody } = await openRota();

    await press('One fewer: Driver');

    expect((await getLastBody())?.slots).toMatchObject([{ title: 'Fruit' }]);
  });

  it('adds a task with its own title for home matches', async () => {
    const { getLastBody } = await openRota();

    await press('Add a task');
    await press('Other…', 'radio');
    await enterText('What needs doing?', 'Bar');
    await press('Home', 'radio');

    expect((await getLastBody())?.slots.at(-1)).toEqual({
      title: 'Bar',
      count: 1,
      matches: 'home',
    });
  });

  it('cannot save while the preview is of other values', async () => {
    const { server } = await openRota();
    server.hang('fillRota');

    await pickDateTime(/Matches until/, '2027-03-21');

    expect(screen.getByRole('button', { name: 'Assign duties' })).toBeDisabled();
  });

  it('names the tasks that stay open', async () => {
    await openRota([driverTask, openTask]);

    expect(screen.getByText('1 stays open: nobody is free')).toBeVisible();
    expect(screen.getByText('Sat 27 March: Fruit')).toBeVisible();
  });

  it('requests a new preview after `rotaChanged`', async () => {
    const { server, getLastBody } = await openRota();
    server.fail('fillRota', 'rotaChanged');

    await press('Assign 2 duties');

    expect(await getLastBody()).not.toHaveProperty('expectedAssignments');
    expect(server.getRequests('fillRota')).toHaveLength(3);
  });

  it('closes with Done and no write when nothing is missing', async () => {
    const { server } = await openRota([]);

    await press('Done');

    expect(server.getRequests('fillRota')).toHaveLength(1);
    expect(screen.queryByText('Matches until')).toBeNull();
  });
});
