import { screen } from '@testing-library/react-native';

import { childFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, enterText, pickDateTime, press, TestApp } from '@dev/testing/TestApp';

const familyIds = [memberFixture.id, childFixture.id];
const holiday = { startDate: '2027-04-24', endDate: '2027-05-09', reason: 'Holiday' };
const periods = familyIds.map(memberId => ({ ...holiday, id: createFixtureId(), memberId }));
const change = { items: [], absentCount: 16, restoredCount: 0, duties: [], notifiedCount: 0 };

async function openList(items = periods) {
  const app = new TestApp({ member: { children: [childFixture] } });
  app.server.respond('listAbsencePeriods', { items });
  app.server.respond('createAbsencePeriods', change);
  app.server.respond('updateAbsencePeriods', { ...change, absentCount: 0, restoredCount: 2 });
  app.server.respond('deleteAbsencePeriod', undefined);
  await app.launch();
  await press('More');
  await press('Away periods');
  return app;
}

async function openNewPeriod() {
  const app = await openList([]);
  await press('Add an away period');
  return app;
}

function listSavedBodies(app: TestApp, routeName: 'createAbsencePeriods' | 'updateAbsencePeriods') {
  return app.server
    .getRequests(routeName)
    .filter(({ query }) => !query.dryRun)
    .map(({ body }) => body);
}

it('capitalises only the first weekday of a period in Dutch', async () => {
  const app = new TestApp({ member: { children: [childFixture] } });
  app.services.locale.languageCodes = ['nl'];
  app.server.respond('listAbsencePeriods', { items: periods });
  await app.launch();

  await press('Meer');
  await press(/^Afwezig/);

  expect(screen.getByText('Za 24 april – zo 9 mei')).toBeVisible();
});

describe('a new absence period', () => {
  it('opens with one tap on Home for a member who plans no events', async () => {
    const app = new TestApp({ member: { roles: [] } });
    app.server.respond('createAbsencePeriods', change);
    await app.launch();

    await press('Away for a period');

    expect(screen.getByRole('heading', { name: 'When are you away?' })).toBeVisible();
  });

  it('shows the number of answers that change before it is saved', async () => {
    await openNewPeriod();

    expect(await screen.findByText('16 answers become absent')).toBeVisible();
  });

  it('names a duty in the period', async () => {
    const app = await openList([]);
    const duty = {
      type: 'task',
      title: 'Driver',
      memberId: memberFixture.id,
      startsAt: '2027-03-13T11:00:00',
    } as const;
    app.server.respond('createAbsencePeriods', {
      ...change,
      duties: [{ ...duty, startsAt: new Date(duty.startsAt).toISOString() }],
      notifiedCount: 1,
    });

    await press('Add an away period');

    expect(
      await screen.findByText('You: Driver on 13 March. The team staff are told.'),
    ).toBeVisible();
  });

  it('says that the staff are notified of a dropout', async () => {
    const app = await openList([]);
    app.server.respond('createAbsencePeriods', { ...change, notifiedCount: 1 });

    await press('Add an away period');

    expect(await screen.findByText('The team staff are told.')).toBeVisible();
  });

  it('saves the selected members, the dates and the reason', async () => {
    const app = await openNewPeriod();
    await press(/^Sanne Visser/, 'checkbox');
    await pickDateTime(/^From/, holiday.startDate);
    await pickDateTime(/^Until/, holiday.endDate);
    await enterText('Reason (optional)', holiday.reason);

    await press('Save');

    expect(listSavedBodies(app, 'createAbsencePeriods')).toMatchObject([
      { ...holiday, memberIds: [childFixture.id] },
    ]);
  });

  it('moves the end when the start passes it', async () => {
    await openNewPeriod();

    await pickDateTime(/^From/, '2027-04-24');

    expect(screen.getByRole('button', { name: /^Until.*30 April/ })).toBeVisible();
  });

  it('refuses an end before the start', async () => {
    await openNewPeriod();
    await pickDateTime(/^Until/, '2027-03-10');

    await press('Save');

    expect(screen.getByText('The end must be after the start.')).toBeVisible();
  });

  it('requires a member', async () => {
    await openNewPeriod();
    await press(/^Sanne Visser/, 'checkbox');
    await press(/^Fleur/, 'checkbox');

    await press('Save');

    expect(screen.getByText('Choose who is away.')).toBeVisible();
  });

  it('repeats its idempotencyKey after a failed save', async () => {
    const app = await openNewPeriod();
    app.server.fail('createAbsencePeriods', 'unavailable');
    await press('Save');
    await advanceTimers(5_000);

    await press('Save');

    const [first, second] = listSavedBodies(app, 'createAbsencePeriods');
    expect(second).toHaveProperty('idempotencyKey', first.idempotencyKey);
  });
});

describe('the list of absence periods', () => {
  it('shows equal periods as one row', async () => {
    await openList();

    expect(await screen.findByText('Sanne, Fleur · Holiday')).toBeVisible();
  });

  it('sends only the changed field, for each period of the row', async () => {
    const app = await openList();
    await press(/^Sat 24 April – Sun 9 May/);
    await pickDateTime(/^Until/, '2027-05-02');

    await press('Save');

    expect(listSavedBodies(app, 'updateAbsencePeriods')).toEqual([
      { ids: periods.map(({ id }) => id), endDate: '2027-05-02' },
    ]);
  });

  it('shows the number of answers that an edit restores', async () => {
    await openList();

    await press(/^Sat 24 April – Sun 9 May/);

    expect(await screen.findByText('2 answers are no longer absent')).toBeVisible();
  });

  it('deletes each period of the row', async () => {
    const app = await openList();

    await press(/^Delete /);

    expect(app.server.getRequests('deleteAbsencePeriod')).toMatchObject(
      periods.map(({ id }) => ({ params: { id } })),
    );
  });
});
