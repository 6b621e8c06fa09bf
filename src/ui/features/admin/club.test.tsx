import { screen } from '@testing-library/react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { buildClubLocation, clubSettingsFixture } from '@dev/fakeServer/fixtures/admin';
import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { pouleFixture as poule } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openAdmin';
import { enterText, pickDateTime, press, setSwitch, TestApp } from '@dev/testing/TestApp';

describe('the Admin screen', () => {
  it('lists only the set-up steps that are left', async () => {
    await openAdmin(undefined, { remainingSteps: ['members', 'news'] });

    expect(screen.getByText('6 of 8 done')).toBeVisible();
    expect(screen.getByText('Import members')).toBeVisible();
    expect(screen.queryByText('Import matches')).toBeNull();
  });

  it('blocks the steps that need a team until the club has one', async () => {
    await openAdmin(undefined, { remainingSteps: ['teams', 'matches', 'trainings'] });

    expect(screen.getAllByText('Add teams first')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^(Import matches|Plan trainings)/ })).toBeNull();
  });

  it('leaves out the modules that are off', async () => {
    const modules = { chat: false, hours: true, food: false };

    await openAdmin(new TestApp({ member: { isAdmin: true }, club: { modules } }));

    expect(screen.getByText('Contracts')).toBeVisible();
    expect(screen.queryByText('Reported messages')).toBeNull();
  });

  it("opens the Club tab's training schedule", async () => {
    await openAdmin();

    await press(/^Trainings/);

    expect(screen.getByRole('button', { name: 'Trainings' })).toBeSelected();
  });
});

describe('club settings', () => {
  async function openSettings() {
    const { server } = await openAdmin();
    server.respond('getClubSettings', clubSettingsFixture);
    server.respond('updateClub', clubSettingsFixture);
    await press('Club settings');
    return server;
  }

  it('saves a time zone that was found by search', async () => {
    const server = await openSettings();

    await press(/^Time zone/);
    await enterText('Search', 'new york');
    await press('America/New York', 'radio');
    await press('Save');

    expect(server.getRequests('updateClub')).toMatchObject([
      { body: { timeZone: 'America/New_York' } },
    ]);
  });

  it('shows the menu item of a module as soon as it is saved', async () => {
    const server = await openSettings();
    server.hang('getHome');
    server.respond('updateClub', ({ body }) => ({
      ...clubSettingsFixture,
      modules: { ...clubSettingsFixture.modules, ...body.modules },
    }));

    await setSwitch('Messages', true);
    await press('Save');

    expect(screen.getByText('Reported messages')).toBeVisible();
  });

  it('shows an invalid setting of a module that was switched off again', async () => {
    await openSettings();
    await setSwitch('Food ordering', true);
    await enterText('YouTube video (optional)', 'https://example.org/video');
    await setSwitch('Food ordering', false);

    await press('Save');

    expect(screen.getByText('Paste a link to a YouTube video.')).toBeVisible();
  });

  it('keeps what was typed when saving fails', async () => {
    const server = await openSettings();
    server.fail('updateClub', 'internal');
    await enterText('Address', 'Zeeweg 1');

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Zeeweg 1');
  });
});

describe('locations', () => {
  const ground = buildClubLocation({ lat: 52.1, lng: 4.28 });

  async function openLocations() {
    const { server } = await openAdmin();
    server.respond('listLocations', { items: [ground], canCreate: true });
    server.respond('createLocation', ground);
    server.respond('updateLocation', ground);
    await press(/^Locations/);
    return server;
  }

  it('takes the coordinates from a pasted link', async () => {
    const server = await openLocations();
    await press('Add a location');
    await enterText('Name', 'Sporthal Noord');

    await enterText(/^Coordinates/, 'https://maps.apple.com/?ll=52.16,4.49');
    await press('Save');

    expect(server.getRequests('createLocation')).toMatchObject([
      { body: { name: 'Sporthal Noord', lat: 52.16, lng: 4.49, parentId: null } },
    ]);
  });

  it('refuses a link without coordinates', async () => {
    await openLocations();
    await press(ground.name);

    await enterText(/^Coordinates/, 'https://maps.app.goo.gl/aB3dE6');
    await press('Save');

    expect(screen.getByText(/^Enter coordinates like/)).toBeVisible();
  });

  it('clears both coordinates when the field is emptied', async () => {
    const server = await openLocations();
    await press(ground.name);

    await enterText(/^Coordinates/, '');
    await press('Save');

    expect(server.getRequests('updateLocation')).toMatchObject([
      { body: { lat: null, lng: null } },
    ]);
  });

  it('adds a sub-location from its parent', async () => {
    const server = await openLocations();
    await press(ground.name);

    await press('Add a sub-location');
    await enterText('Name', 'Pitch 1');
    await press('Save');

    expect(server.getRequests('createLocation')).toMatchObject([
      { body: { name: 'Pitch 1', parentId: ground.id } },
    ]);
  });

  it('says that the activities at a deleted location stay', async () => {
    const server = await openLocations();
    server.respond('getLocationDeletionImpact', {
      canDelete: true,
      dependents: [{ kind: 'activityLinks', count: 4 }],
      blockers: [],
    });
    await press(ground.name);

    await press('Delete location');

    expect(screen.getByText(/Nothing else goes with it/)).toBeVisible();
    expect(screen.getByText('4 activities stay, but lose this location.')).toBeVisible();
  });

  it('returns to the list after deleting an edited location', async () => {
    const app = await openAdmin();
    app.services.dialogs.isConfirmed = false;
    app.server.respond('listLocations', { items: [ground], canCreate: true });
    app.server.respond('getLocationDeletionImpact', {
      canDelete: true,
      dependents: [],
      blockers: [],
    });
    app.server.respond('deleteLocation', undefined);
    await press(/^Locations/);
    await press(ground.name);
    await enterText('Name', 'Sportpark');

    await press('Delete location');
    await press('Delete for good');

    expect(screen.getByRole('heading', { name: 'Locations' })).toBeVisible();
  });
});

describe('matches', () => {
  it('filters on home matches that lack a referee', async () => {
    const { server } = await openAdmin();
    server.respond('listMatches', ({ query }) => ({
      items: query.filter === 'withoutReferee' ? [buildMatchItem()] : [],
    }));
    await press('Matches');

    await press('No referee', 'radio');

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('tags only the matches that need a referee', async () => {
    const { server } = await openAdmin();
    const items = [{ ...buildMatchItem(), needsReferee: true }, buildMatchItem()];
    server.respond('listMatches', { items });

    await press('Matches');

    expect(screen.getAllByRole('button', { name: /No referee/ })).toHaveLength(1);
  });

  it('loads the list on Retry', async () => {
    const { server } = await openAdmin();
    server.fail('listMatches', 'conflict');
    await press('Matches');
    server.respond('listMatches', { items: [] });

    await press('Retry');

    expect(screen.getByText('No upcoming matches')).toBeVisible();
  });
});

describe("cancelling a day's activities", () => {
  const trainings = [buildTrainingItem(), buildTrainingItem()];
  const items = [...trainings, buildMatchItem(), buildTrainingItem({ status: 'cancelled' })];

  async function selectTrainings() {
    const { server } = await openAdmin();
    server.respond('listDayActivities', ({ query }) => ({
      items: query.from === getLocalInstant('2027-03-12T00:00') ? items : [],
    }));
    server.respond('cancelActivities', { cancelledCount: 2 });
    await press(/^Cancel activities/);
    await pickDateTime(/^Day/, '2027-03-12');
    await press('All 2 trainings', 'checkbox');
    return server;
  }

  it('cancels the selection with one reason', async () => {
    const server = await selectTrainings();

    await press('Cancel 2 activities');
    await enterText(/^Reason/, 'Frost');
    await press('Cancel and notify');

    expect(server.getRequests('cancelActivities')).toMatchObject([
      { body: { ids: trainings.map(({ id }) => id), reason: 'Frost' } },
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent('2 activities cancelled');
  });

  it('does not carry the selection to another day', async () => {
    await selectTrainings();

    await pickDateTime(/^Day/, '2027-03-13');

    expect(screen.getByRole('button', { name: 'Select what to cancel' })).toBeDisabled();
  });
});

describe('poules', () => {
  async function openPoules() {
    const app = await openAdmin();
    app.server.respond('listPoules', { items: [{ ...poule, teams: [teamFixture], rowCount: 6 }] });
    app.server.respond('updatePoule', poule);
    app.server.respond('deletePoule', undefined);
    await press(/Poules/);
    return app;
  }

  it('retries a create with the same id', async () => {
    const { server } = await openPoules();
    server.fail('createPoule', 'internal');
    await press('Add a poule');
    await enterText('Name', '2nd class');
    await press('Save');
    server.respond('createPoule', poule);

    await press('Save');

    const [first, second] = server.getRequests('createPoule');
    expect(first?.body).toEqual({ id: expect.any(String), name: '2nd class', rankingRule: 'wins' });
    expect(second?.body).toEqual(first?.body);
  });

  it('changes the ranking rule', async () => {
    const { server } = await openPoules();
    await press(`Actions for ${poule.name}`);
    await press('Edit');

    await press('Goal difference', 'radio');
    await press('Save');

    expect(server.getRequests('updatePoule')).toMatchObject([
      { params: { id: poule.id }, body: { rankingRule: 'goalDifference' } },
    ]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('deletes a poule only after confirmation (%s)', async (isConfirmed, expectedRequestCount) => {
    const { server, services } = await openPoules();
    services.dialogs.isConfirmed = isConfirmed;
    await press(`Actions for ${poule.name}`);

    await press('Delete');

    expect(server.getRequests('deletePoule')).toHaveLength(expectedRequestCount);
  });
});
