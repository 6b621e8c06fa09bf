import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildParticipant } from '@dev/fakeServer/fixtures/matches';
import {
  buildLocation,
  buildOwnRole,
  buildRosterWithCoach,
  buildTrainingDetail,
  trainerFixture,
} from '@dev/fakeServer/fixtures/planning';
import { createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import {
  advanceTimers,
  enterText,
  pickDateTime,
  press,
  setSwitch,
  TestApp,
} from '@dev/testing/TestApp';

const otherTeam = { id: createFixtureId(), name: 'Heren 1' };
const otherCoach = { id: createFixtureId(), name: 'Bram Kok', photoUrl: null };

async function openSchedule(app: TestApp, training = buildTrainingDetail()) {
  const { server } = app;
  server.respond('listTrainings', { items: [training] });
  server.respond('createTrainingSeries', { items: [training] });
  server.respond('getTraining', training);
  server.respond('createTraining', training);
  server.respond('updateTraining', training);
  server.respond('deleteTraining', undefined);
  server.respond('listTeams', { items: [teamFixture, otherTeam].map(buildTeam) });
  server.respond('getTeamPlayers', ({ params }) =>
    buildRosterWithCoach(params.id === otherTeam.id ? otherCoach : trainerFixture),
  );
  await app.launch();
  await press('Club');
  await press('Trainings');
  await press('Friday 12 March', 'radio');
}

async function openTraining(training = buildTrainingDetail(), app = new TestApp()) {
  await openSchedule(app, training);
  await press(/Dames 2/);
  return app;
}

async function openEditForm(training = buildTrainingDetail()) {
  const app = await openTraining(training);
  await press('More actions');
  await press('Edit training');
  return app;
}

async function openNewForm({ isAdmin = false } = {}) {
  const app = new TestApp({ member: { isAdmin, familyRoles: [buildOwnRole('trainer')] } });
  await openSchedule(app);
  await press('Add a training');
  return app;
}

describe('the training detail', () => {
  it("navigates to the location's coordinates", async () => {
    const location = buildLocation('Sportpark Duinrand', { lat: 52.15, lng: 4.38 });
    const { services } = await openTraining(buildTrainingDetail({ locations: [location] }));

    await press('Navigate to Sportpark Duinrand');

    expect(services.linkOpener.openedDestinations).toMatchObject([{ lat: 52.15, lng: 4.38 }]);
  });

  it("opens a trainer's profile", async () => {
    const { server } = await openTraining();

    await press(/Pieter Mulder/);

    expect(server.getRequests('getMember')).toMatchObject([{ params: { id: trainerFixture.id } }]);
  });

  it('shows a guest the time, without trainers, attendance or actions', async () => {
    const training = buildTrainingDetail({
      trainers: undefined,
      participants: undefined,
      canEdit: false,
      canCancel: false,
    });

    await openTraining(training, new TestApp({ user: 'guest' }));

    expect(screen.getByText('Fri 12 March · 19:00–20:30')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: /Trainers|Attendance/ })).toBeNull();
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('offers no reason button for a participant whose canReadReason is false', async () => {
    const participants = [
      buildParticipant({
        memberId: createFixtureId(),
        name: 'Isa Smit',
        state: 'absent',
        canAnswer: true,
        canReadReason: false,
      }),
      buildParticipant({
        memberId: createFixtureId(),
        name: 'Eva Kok',
        state: 'absent',
        canAnswer: true,
        canReadReason: true,
      }),
    ];

    await openTraining(buildTrainingDetail({ participants }));

    expect(screen.getByRole('button', { name: /reason/i })).toHaveAccessibleName(/Eva Kok/);
  });

  it('deletes this and the following trainings', async () => {
    const { server } = await openTraining(buildTrainingDetail({ followingCount: 4 }));

    await press('More actions');
    await press('Delete this and the next 4 trainings');

    expect(server.getRequests('deleteTraining')).toMatchObject([{ query: { scope: 'following' } }]);
  });

  it.each([
    ['upcoming', '2027-03-12T20:30', true],
    ['past', '2027-03-10T20:30', false],
  ])(
    'states in the confirmation whether deleting the %s training notifies people',
    async (_name, end, isNotified) => {
      const training = buildTrainingDetail();
      const app = new TestApp();
      await openSchedule(app, training);
      app.server.respond('getTraining', { ...training, endsAt: getLocalInstant(end) });
      await press(/Dames 2/);

      await press('More actions');
      await press('Delete training');

      expect(app.services.dialogs.confirmations[0]?.message?.includes('Everyone')).toBe(isNotified);
    },
  );
});

describe('a new training', () => {
  it("defaults to the trainer's only team, its coach and the selected day", async () => {
    const { server } = await openNewForm();

    await press('Save');

    expect(server.getRequests('createTraining')[0]?.body).toMatchObject({
      teamId: teamFixture.id,
      trainerIds: [trainerFixture.id],
      startsAt: getLocalInstant('2027-03-12T19:00'),
      endsAt: getLocalInstant('2027-03-12T20:30'),
    });
  });

  it('shows a confirmation before it notifies the team', async () => {
    const { services } = await openNewForm();

    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Save and notify the team?' }]);
  });

  it('requests no options while the pickers are closed', async () => {
    const { server } = await openNewForm();

    expect(server.requestedRouteNames.join()).not.toMatch(/listTeams|listMembers|listLocations/);
  });

  it('closes without a confirmation when only its defaults are filled in', async () => {
    const { services } = await openNewForm();

    await press('Back');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('ends on the next day when the end time is after midnight', async () => {
    const { server } = await openNewForm();

    await pickDateTime(/^Start, time/, '22:00');
    await pickDateTime(/^End, time/, '00:15');
    await press('Save');

    expect(server.getRequests('createTraining')[0]?.body.endsAt).toBe(
      getLocalInstant('2027-03-13T00:15'),
    );
  });

  it('requires an admin to choose a team', async () => {
    const { server } = await openNewForm({ isAdmin: true });

    await press('Save');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(server.getRequests('createTraining')).toEqual([]);
  });

  it('replaces the default trainers when the team changes', async () => {
    await openNewForm({ isAdmin: true });
    await press(/^Team: /);
    await press(/Dames 2/, 'radio');
    await screen.findByRole('button', { name: 'Trainers: Pieter Mulder' });

    await press(/^Team: /);
    await press('Heren 1', 'radio');

    expect(await screen.findByRole('button', { name: 'Trainers: Bram Kok' })).toBeVisible();
  });

  it('keeps a trainer from the member search when the team changes', async () => {
    const { server } = await openNewForm({ isAdmin: true });
    server.respond('listMembers', ({ query }) => ({
      items: query.search === 'piet' ? [{ ...trainerFixture, teams: [] }] : [],
    }));
    await press(/^Trainers: /);
    await enterText('Search', 'piet');
    await advanceTimers(300);
    await press(/Pieter Mulder/, 'checkbox');
    await press('Done');

    await press(/^Team: /);
    await press('Heren 1', 'radio');
    await press('Save');

    expect(server.getRequests('createTraining')[0]?.body.trainerIds).toEqual([trainerFixture.id]);
  });
});

describe('a new weekly series', () => {
  async function enterSeries(lastDay: string) {
    const app = await openNewForm();
    await setSwitch('Repeat every week', true);
    await pickDateTime(/^Last day/, lastDay);
    return app;
  }

  it('counts its trainings', async () => {
    await enterSeries('2027-04-02');

    expect(screen.getByText('That makes 4 trainings.')).toBeVisible();
  });

  async function failToSaveFourTrainings() {
    const app = await enterSeries('2027-04-02');
    app.server.fail('createTrainingSeries', 'internal');
    await press('Save');
    const training = buildTrainingDetail({ followingCount: 3 });
    app.server.respond('createTrainingSeries', { items: [training] });
    app.server.respond('updateTraining', training);
    return app;
  }

  it('is updated with a time edited after a failed save', async () => {
    const { server } = await failToSaveFourTrainings();
    await pickDateTime(/^Start, time/, '18:00');

    await press('Save');

    expect(server.getRequests('updateTraining')).toMatchObject([
      { body: { scope: 'following', startsAt: getLocalInstant('2027-03-12T18:00') } },
    ]);
    expect(server.getRequests('deleteTraining')).toEqual([]);
  });

  it('is resized in one request when its last day is edited after a failed save', async () => {
    const { server } = await failToSaveFourTrainings();
    await pickDateTime(/^Last day/, '2027-04-09');

    await press('Save');

    expect(server.getRequests('updateTraining')).toMatchObject([
      { body: { scope: 'following', repeatUntil: '2027-04-09' } },
    ]);
    expect(server.getRequests('deleteTraining')).toEqual([]);
  });

  it('is saved after one confirmation', async () => {
    const { server, services } = await enterSeries('2027-04-02');

    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Save and notify the team?' }]);
    expect(server.getRequests('createTrainingSeries')).toMatchObject([
      { body: { repeatUntil: '2027-04-02' } },
    ]);
  });

  it.each([
    ['2027-03-11', 'The end must be after the start.'],
    ['2028-05-05', 'At most 60 are allowed.'],
  ])('rejects the last day %s', async (lastDay, expectedMessage) => {
    const { server } = await enterSeries(lastDay);

    await press('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(server.getRequests('createTrainingSeries')).toEqual([]);
  });
});

describe('editing a training', () => {
  it('removes a trainer who is not on the first page of members', async () => {
    const { server } = await openEditForm();
    server.respond('listMembers', { items: [{ ...otherCoach, teams: [] }] });
    await press('Trainers: Pieter Mulder');

    await press(/Pieter Mulder/, 'checkbox');
    await press('Done');
    await press('Save');

    expect(server.getRequests('updateTraining')[0]?.body.trainerChanges).toEqual({
      addedIds: [],
      removedIds: [trainerFixture.id],
    });
  });

  it('offers no scope for the last training of a series', async () => {
    await openEditForm();

    expect(screen.getByRole('heading', { name: 'Edit training' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'This and the following' })).toBeNull();
  });

  it('sends only the new time for "Only this one"', async () => {
    const { server } = await openEditForm(buildTrainingDetail({ followingCount: 4 }));

    await pickDateTime(/^Start, time/, '18:00');
    await press('Save');

    expect(server.getRequests('updateTraining')[0]?.body).toEqual({
      scope: 'single',
      startsAt: getLocalInstant('2027-03-12T18:00'),
      endsAt: getLocalInstant('2027-03-12T19:30'),
    });
  });

  it('sends the whole unchanged schedule for "This and the following"', async () => {
    const { server } = await openEditForm(buildTrainingDetail({ followingCount: 4 }));

    await press('This and the following', 'radio');
    await press('Save');

    expect(server.getRequests('updateTraining')[0]?.body).toEqual({
      scope: 'following',
      startsAt: getLocalInstant('2027-03-12T19:00'),
      endsAt: getLocalInstant('2027-03-12T20:30'),
      locationChanges: { addedIds: [], removedIds: [] },
      trainerChanges: { addedIds: [], removedIds: [] },
    });
  });

  it('names the followingExceptions in the confirmation', async () => {
    const followingExceptions = [
      { id: createFixtureId(), startsAt: getLocalInstant('2027-03-20T09:00') },
    ];
    const { services } = await openEditForm(
      buildTrainingDetail({ followingCount: 4, followingExceptions }),
    );

    await press('This and the following', 'radio');
    await press('Save');

    expect(services.dialogs.confirmations[0]?.message).toContain(
      'The training of Sat 20 March was changed separately and keeps its changes.',
    );
  });

  it('offers no series action when canEditFollowing is false', async () => {
    await openTraining(buildTrainingDetail({ followingCount: 13, canEditFollowing: false }));

    await press('More actions');
    expect(screen.queryByText(/Delete this and the next/)).toBeNull();
    await press('Edit training');
    expect(screen.queryByRole('radio', { name: 'This and the following' })).toBeNull();
  });
});
