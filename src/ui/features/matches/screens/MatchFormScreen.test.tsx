import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildMatchDetail } from '@dev/fakeServer/fixtures/matches';
import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { openAdmin, openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { enterText, pickDateTime, press, setSwitch } from '@dev/testing/TestApp';

async function openEditForm({ isAdmin }: { isAdmin: boolean }) {
  const adminFields = { canSetRefereeCodes: true, refereeCodes: [] };
  const { app } = await openMatch(
    { canEdit: true, isPractice: !isAdmin, ...(isAdmin && adminFields) },
    { member: { isAdmin } },
  );
  await pressMenuAction('Edit match');
  const getBodies = () => app.server.getRequests('updateMatch').map(({ body }) => body);
  return { confirmations: app.services.dialogs.confirmations, getBodies };
}

async function fillNewMatchForm() {
  const app = await openAdmin();
  app.server.hang('listMatches');
  app.server.respond('listTeams', { items: [buildTeam(teamFixture)] });
  app.server.respond('createMatch', buildMatchDetail());
  app.server.respond('getMatch', buildMatchDetail());
  await press(/^Matches/);
  await press('Add a match');
  await press(/^Team: /);
  await press(/Dames 2/, 'radio');
  await enterText('Opponent', 'Zwaluwen D3');
  return app;
}

async function createLeagueMatch() {
  const app = await fillNewMatchForm();
  await press('Away', 'radio');
  await pickDateTime(/Start, date/, '2027-03-13');
  await pickDateTime(/Start, time/, '10:15');
  await press('Save');
  return app;
}

describe("an admin's new league match", () => {
  it('is sent with its team, opponent, venue and start', async () => {
    const { server } = await createLeagueMatch();

    expect(server.getRequests('createMatch')).toMatchObject([
      {
        body: {
          homeTeamId: teamFixture.id,
          opponent: 'Zwaluwen D3',
          isHome: false,
          isPractice: false,
          startsAt: getLocalInstant('2027-03-13T10:15'),
        },
      },
    ]);
  });

  it('opens its detail without a confirmation', async () => {
    const { services } = await createLeagueMatch();

    expect(screen.getByRole('heading', { name: 'Attendance' })).toBeVisible();
    expect(services.dialogs.confirmations).toEqual([]);
  });
});

describe('a new date-only practice match', () => {
  it.each([
    ['2027-03-11', 1],
    ['2027-03-10', 0],
  ])('on %s shows %i confirmations in the afternoon of 2027-03-11', async (date, expectedCount) => {
    const { services } = await fillNewMatchForm();
    services.clock.setTime(getLocalInstant('2027-03-11T13:00'));

    await press('Practice match', 'radio');
    await pickDateTime(/Start, date/, date);
    await setSwitch('Time to be announced', true);
    await press('Save');

    expect(services.dialogs.confirmations).toHaveLength(expectedCount);
  });
});

describe('editing', () => {
  it('changes Home to Away after a confirmation', async () => {
    const { confirmations, getBodies } = await openEditForm({ isAdmin: true });

    await press('Away', 'radio');
    await press('Save');

    expect(confirmations).toMatchObject([{ title: 'Save and notify the team?' }]);
    expect(getBodies()).toEqual([{ isHome: false }]);
  });

  it('sends only the changed field', async () => {
    const { getBodies } = await openEditForm({ isAdmin: false });

    await enterText('Opponent', 'Kievit D1');
    await press('Save');

    expect(getBodies()).toEqual([{ opponent: 'Kievit D1' }]);
  });

  it('shows no confirmation when the change notifies nobody', async () => {
    const { confirmations } = await openEditForm({ isAdmin: false });

    await enterText('Opponent', 'Kievit D1');
    await press('Save');

    expect(confirmations).toEqual([]);
  });

  it('saves a new date after a warning that the answers are reset', async () => {
    const { confirmations, getBodies } = await openEditForm({ isAdmin: false });

    await pickDateTime(/Start, date/, '2027-03-20');
    await press('Save');

    expect(confirmations[0]?.message).toMatch(/Only answers given for that day count/);
    expect(getBodies()).toEqual([{ startsAt: getLocalInstant('2027-03-20T10:15') }]);
  });

  it('marks the time as unknown after a confirmation', async () => {
    const { confirmations, getBodies } = await openEditForm({ isAdmin: true });

    await setSwitch('Time to be announced', true);
    await press('Save');

    expect(confirmations).toHaveLength(1);
    expect(getBodies()).toMatchObject([{ isTimeKnown: false }]);
  });

  it("hides the admins' fields from staff", async () => {
    await openEditForm({ isAdmin: false });

    expect(screen.queryByRole('radio', { name: /League match|Two other clubs/ })).toBeNull();
    expect(screen.queryByLabelText('Referee codes')).toBeNull();
  });

  it('shows why a played match cannot move to the future', async () => {
    const { app } = await openMatch({
      canEdit: true,
      status: 'played',
      scoreHome: 2,
      scoreAway: 1,
    });
    app.server.fail('updateMatch', 'invalidInput', { fieldErrors: { startsAt: 'playedInFuture' } });
    await pressMenuAction('Edit match');

    await pickDateTime(/Start, date/, '2027-03-20');
    await press('Save');

    expect(screen.getByText(/^Remove the score before moving/)).toBeVisible();
  });

  it('requires the home team of a match between other clubs', async () => {
    const { getBodies } = await openEditForm({ isAdmin: true });

    await press('Two other clubs', 'radio');
    await press('Save');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(getBodies()).toEqual([]);
  });
});
