import { screen } from '@testing-library/react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { personalTeamFixture as team } from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { advanceTimers, press, setSwitch, TestApp } from '@dev/testing/TestApp';

function buildTimes(day: string) {
  return { startsAt: getLocalInstant(`${day}T18:00`), endsAt: getLocalInstant(`${day}T19:30`) };
}

const pastTraining = buildTrainingItem(buildTimes('2027-03-09'));
const upcomingTraining = buildTrainingItem(buildTimes('2027-03-16'));

async function openSchedule(trainings = [pastTraining, upcomingTraining]) {
  const app = new TestApp();
  const items = ['2027-03-13', '2027-03-20'].map(day => buildMatchItem(buildTimes(day)));
  app.server.respond('getTeamSchedule', { team, items, trainings });
  await openTeamPage(app);
  return app;
}

function listTitlesAndDays() {
  return screen.getAllByText(/^(Past week|March|\d+)$/).map(element => element.children[0]);
}

describe("the trainings in a team's schedule", () => {
  it('are hidden at first', async () => {
    await openSchedule();

    expect(listTitlesAndDays()).toEqual(['March', '13', '20']);
  });

  it('are listed by date, also after a restart', async () => {
    const app = await openSchedule();
    await setSwitch('Trainings', true);
    await advanceTimers(2_000);
    screen.unmount();

    await openTeamPage(app);

    expect(listTitlesAndDays()).toEqual(['Past week', '9', 'March', '13', '16', '20']);
  });

  it('can be switched on offline', async () => {
    const app = await openSchedule();
    await app.setConnected(false);

    await setSwitch('Trainings', true);

    expect(screen.getAllByText('Training')).toHaveLength(2);
  });

  it("open last Tuesday's training", async () => {
    const { server } = await openSchedule([pastTraining]);
    await setSwitch('Trainings', true);

    await press(/Training/);

    expect(server.getRequests('getTraining')[0]).toMatchObject({ params: { id: pastTraining.id } });
  });

  it('have no switch when the team has none', async () => {
    await openSchedule([]);

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
