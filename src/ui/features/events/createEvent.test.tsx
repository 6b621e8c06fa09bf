import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildEventDetail, buildRosterWithCoach } from '@dev/fakeServer/fixtures/planning';
import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { launchAsManager } from '@dev/testing/openEvent';
import { enterText, pickDateTime, press, setSwitch } from '@dev/testing/TestApp';

async function openNewForm() {
  const app = await launchAsManager();
  const team = { ...buildRosterWithCoach().team, canAddEvent: true };
  app.server.respond('getTeamSchedule', { team, items: [] });
  await press(/Pancake dinner/);
  await press(/Dames 2/);
  await press('More actions');
  await press('Add a team event');
  await enterText('Title', 'Team weekend');
  return app;
}

describe('a new event', () => {
  it('needs only a title', async () => {
    const { server } = await openNewForm();

    await press('Save');

    expect(server.getRequests('createEvent')[0]?.body).toMatchObject({
      teamId: teamFixture.id,
      title: 'Team weekend',
      startsAt: getLocalInstant('2027-03-12T19:00'),
      endsAt: getLocalInstant('2027-03-12T21:00'),
      invitesParents: false,
    });
    expect(screen.getByRole('heading', { name: 'Attendance' })).toBeVisible();
  });

  it('offers, from Home, only the teams that the user manages', async () => {
    await launchAsManager();
    await press('Add to your agenda');
    await press('Add a team event');

    await press('Team: Choose a team');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText('Veterinnen A')).toBeNull();
  });

  it('invites parents', async () => {
    const { server } = await openNewForm();

    await setSwitch('Invite parents', true);
    await press('Save');

    expect(server.getRequests('createEvent')[0]?.body.invitesParents).toBe(true);
  });

  it('keeps a duration of several days when the start date changes', async () => {
    await openNewForm();
    await pickDateTime(/^End, date/, '2027-03-14');

    await pickDateTime(/^Start, date/, '2027-05-07');

    expect(screen.getByRole('button', { name: 'End, date: Sun 9 May' })).toBeVisible();
  });

  it('rejects an end before the start', async () => {
    const { server } = await openNewForm();

    await pickDateTime(/^End, time/, '18:00');
    await press('Save');

    expect(screen.getByText('The end must be after the start.')).toBeVisible();
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  it('is not saved when the user declines to notify the team', async () => {
    const { server, services } = await openNewForm();
    services.dialogs.isConfirmed = false;

    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Save and notify the team?' }]);
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  it('keeps the field values after an offline save', async () => {
    const { server, services } = await openNewForm();
    act(() => services.network.setConnected(false));

    await press('Save');

    expect(server.getRequests('createEvent')).toEqual([]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Team weekend');
  });

  it('sends the same id again after a failed save', async () => {
    const { server } = await openNewForm();
    server.fail('createEvent', 'internal');

    await press('Save');
    await press('Save');

    const ids = server.getRequests('createEvent').map(({ body }) => body.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('updates the event with a title edited after a failed save', async () => {
    const { server } = await openNewForm();
    server.fail('createEvent', 'internal');
    await press('Save');
    server.respond('createEvent', buildEventDetail());
    await enterText('Title', 'Pizza night');

    await press('Save');

    const id = server.getRequests('createEvent')[0]?.body.id;
    expect(server.getRequests('updateEvent')).toMatchObject([
      { params: { id }, body: { title: 'Pizza night' } },
    ]);
  });
});
