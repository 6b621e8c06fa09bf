import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildTrainingDetail } from '@dev/fakeServer/fixtures/planning';
import { openAdmin, openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';

const notifiesEveryone = 'Everyone involved gets a notification.';
const notifiesNobody = 'Nobody gets a notification.';

function getConfirmationMessage({ services }: TestApp) {
  return services.dialogs.confirmations.at(-1)?.message;
}

it('says that kept answers count only on the day they were given for', async () => {
  await openMatch({ status: 'cancelled' });

  expect(
    screen.getByText(/only if the match goes ahead on the day they were given for/),
  ).toBeVisible();
});

describe.each([
  ['an upcoming', getLocalInstant('2027-03-11T19:00'), notifiesEveryone],
  ['an ended', getLocalInstant('2027-03-11T08:00'), notifiesNobody],
])('the notification text for %s activity', (_condition, startsAt, expectedText) => {
  it('is in the cancel sheet', async () => {
    await openMatch({ startsAt, canCancel: true });

    await pressMenuAction('Cancel match');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is in the restore dialog', async () => {
    const { app } = await openMatch({ startsAt, status: 'cancelled', canCancel: true });

    await pressMenuAction('Restore match');

    expect(getConfirmationMessage(app)).toBe(expectedText);
  });

  it('is in the delete dialog', async () => {
    const { app } = await openMatch({ startsAt, canEdit: true });

    await pressMenuAction('Delete match');

    expect(getConfirmationMessage(app)).toContain(expectedText);
  });

  it("is in the admin's bulk cancellation", async () => {
    const app = await openAdmin();
    app.server.respond('listDayActivities', { items: [buildTrainingDetail({ startsAt })] });
    await press(/^Cancel /);
    await press(/Training/, 'checkbox');

    await press(/^Cancel 1/);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

it.each([
  [true, notifiesEveryone],
  [false, notifiesNobody],
])(
  'says who is notified of deleting a series from an ended training with hasUpcomingFollowing=%s',
  async (hasUpcomingFollowing, expectedText) => {
    const training = buildTrainingDetail({
      startsAt: getLocalInstant('2027-03-11T08:00'),
      followingCount: 2,
      hasUpcomingFollowing,
    });
    const app = new TestApp({ agenda: [training] });
    app.server.respond('getTraining', training);
    await app.launch();
    await press(/Training/);

    await pressMenuAction('Delete this and the next 2 trainings');

    expect(getConfirmationMessage(app)).toContain(expectedText);
  },
);

describe("a match at 10:00 in the club's time zone", () => {
  const localTimeText = "Times are in your phone's time zone";

  async function openMatchInZone(timeZone: string) {
    const { app } = await openMatch({
      startsAt: '2027-03-13T09:00:00.000Z',
      meetAt: '2027-03-13T08:15:00.000Z',
    });
    app.services.locale.timeZone = timeZone;
    act(() => app.services.appLifecycle.foregroundChanged.emit(true));
    await advanceTimers(50);
  }

  it("shows the club's times on its detail in another zone", async () => {
    await openMatchInZone('America/New_York');

    expect(screen.getByText(localTimeText)).toBeVisible();
    expect(screen.getByText('Club time: Sat 13 March 10:00 · Meet 09:15')).toBeVisible();
  });

  it('is listed on Home with a note in another zone', async () => {
    await openMatchInZone('America/New_York');

    await press('Back');

    expect(screen.getByText(localTimeText)).toBeVisible();
  });

  it('has no note in a zone with the same offset', async () => {
    await openMatchInZone('Europe/Paris');

    expect(screen.queryByText(localTimeText)).toBeNull();
  });
});
