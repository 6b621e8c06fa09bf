import { act, screen } from '@testing-library/react-native';

import {
  buildAttendanceEntry,
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, TestApp } from '@dev/testing/TestApp';
import type { AgendaItem } from '@stickside/contract';

async function launchWithAgenda(...agenda: AgendaItem[]) {
  const app = new TestApp({ agenda });
  app.services.locale.timeZone = 'the zone at launch';
  await app.launch();
  return app;
}

async function returnToForeground({ services }: TestApp) {
  act(() => {
    services.appLifecycle.foregroundChanged.emit(false);
    services.appLifecycle.foregroundChanged.emit(true);
  });
  await advanceTimers(50);
}

function listDaysAndTimes() {
  return screen
    .getAllByText(/^(\d+ (March|October|November)|\d\d:\d\d)$/)
    .map(element => element.props.children);
}

describe("the agenda's days", () => {
  it('refetches on returning to the foreground', async () => {
    const app = await launchWithAgenda();

    await returnToForeground(app);

    expect(app.server.getRequests('getHome')).toHaveLength(2);
  });

  it('changes the header Tomorrow to Today at midnight', async () => {
    const { services } = await launchWithAgenda(buildTrainingItem());

    services.clock.setTime(getLocalInstant('2027-03-12T00:00'));
    await advanceTimers(20_000);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it("drops yesterday's cached activities at midnight", async () => {
    const { services } = await launchWithAgenda(
      buildMatchItem({ startsAt: getLocalInstant('2027-03-11T19:00') }),
    );

    services.clock.setTime(getLocalInstant('2027-03-12T00:00'));
    await advanceTimers(20_000);

    expect(screen.getByText('No activities in the next weeks')).toBeVisible();
  });

  it('lists an event that began earlier under Today', async () => {
    await launchWithAgenda(
      buildTrainingItem({
        itemType: 'event',
        title: 'Camp',
        startsAt: getLocalInstant('2027-03-09T10:00'),
        endsAt: getLocalInstant('2027-03-13T16:00'),
      }),
    );

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it.each([
    ['in a new time zone', 'America/New_York', ['2027-03-13T03:00:00Z'], ['12 March', '22:00']],
    [
      'when summer time begins',
      'Europe/Amsterdam',
      ['2027-03-27T23:00:00Z', '2027-03-28T21:59:00Z', '2027-03-28T22:00:00Z'],
      ['28 March', '00:00', '23:59', '29 March', '00:00'],
    ],
    [
      'when summer time ends',
      'Europe/Amsterdam',
      ['2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z', '2027-10-31T23:00:00Z'],
      ['31 October', '00:00', '23:59', '1 November', '00:00'],
    ],
  ])('shows local days and times %s', async (_condition, timeZone, startTimes, expectedTexts) => {
    const app = await launchWithAgenda(...startTimes.map(startsAt => buildMatchItem({ startsAt })));

    app.services.locale.timeZone = timeZone;
    await returnToForeground(app);

    expect(listDaysAndTimes().sort()).toEqual(expectedTexts.sort());
  });
});

describe('an event that began before today', () => {
  function buildEventItem(start: string, end: string) {
    return buildTrainingItem({
      itemType: 'event',
      title: 'Party',
      startsAt: getLocalInstant(`2027-03-${start}`),
      endsAt: getLocalInstant(`2027-03-${end}`),
    });
  }

  it('is not listed after its end', async () => {
    await launchWithAgenda(buildEventItem('10T21:00', '11T01:30'));

    expect(screen.queryByText('Party')).toBeNull();
  });

  it('shows its end time on its last day', async () => {
    await launchWithAgenda(buildEventItem('09T19:00', '11T16:00'));

    expect(screen.getByText(/^until\s16:00$/)).toBeVisible();
    expect(screen.getByText('since Tue 9 March')).toBeVisible();
  });

  it('shows no time before its last day', async () => {
    await launchWithAgenda(buildEventItem('09T19:00', '13T16:00'));

    expect(screen.queryByText(/19:00|16:00/)).toBeNull();
    expect(screen.getByText('since Tue 9 March · until Sat 13 March')).toBeVisible();
  });

  it('has lower-case weekdays inside its Dutch phrases', async () => {
    const app = new TestApp({ agenda: [buildEventItem('09T19:00', '13T16:00')] });
    app.services.locale.languageCodes = ['nl'];

    await app.launch();

    expect(screen.getByText('sinds di 9 maart · tot za 13 maart')).toBeVisible();
  });
});

describe('meeting times', () => {
  it('are named for each person in an internal match', async () => {
    const meetAt = getLocalInstant('2027-03-12T18:15');
    const childEntry = buildAttendanceEntry({
      memberId: childFixture.id,
      name: childFixture.name,
      teamId: createFixtureId(),
    });
    const attendance = [
      { ...buildAttendanceEntry(), meetAt },
      { ...childEntry, meetAt: getLocalInstant('2027-03-12T18:30') },
    ];

    await launchWithAgenda(buildMatchItem(), buildMatchItem({ meetAt, attendance }));

    expect(screen.getByText(/^Home match\sSanne: meet 18:15\sFleur: meet 18:30$/)).toBeVisible();
  });

  it('include the day when it is not that of the start', async () => {
    await launchWithAgenda(buildMatchItem({ meetAt: getLocalInstant('2027-03-11T23:30') }));

    expect(screen.getByText('Meet Thursday 23:30')).toBeVisible();
  });
});
