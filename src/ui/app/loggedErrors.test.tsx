import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { advanceTimers, press, setSwitch, TestApp } from '@dev/testing/TestApp';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

function listSources(app: TestApp) {
  return app.services.errorReporter.reports.map(({ source }) => source);
}

describe('the error reporter', () => {
  it('receives a programming error of the outbox', async () => {
    const app = new TestApp({ agenda: [buildMatchItem()] });
    app.server.respond('setAttendance', null as never);
    await app.launch();

    await press('Sanne Visser: Not answered');

    expect(app.services.errorReporter.reports).toContainEqual({
      kind: 'logged',
      source: 'setAttendance failed for itemType=match',
      error: expect.any(TypeError),
    });
  });

  it('receives a programming error of a query', async () => {
    const app = new TestApp();
    app.server.respond('getHome', null as never);

    await app.launch();

    expect(listSources(app)).toContain('A query failed');
  });

  it('receives a failed write to the device storage', async () => {
    const app = new TestApp({ agenda: [buildMatchItem()] });
    await app.launch();
    jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await press('Sanne Visser: Not answered');

    expect(listSources(app)).toContain('Writing stickside.outbox failed');
  });

  it('receives a failed calendar sync', async () => {
    const app = new TestApp({ agenda: [buildMatchItem()] });
    jest.spyOn(app.services.calendar, 'saveEvent').mockRejectedValue(new Error('Disk full'));
    await app.launch();
    await press('More');

    await setSwitch(/Calendar/, true);

    expect(listSources(app)).toContain('reconcileCalendar failed');
  });

  it('receives no error response of the server', async () => {
    const app = new TestApp();
    app.server.fail('getHome', 'internal');

    await app.launch();
    await advanceTimers(10_000);

    expect(listSources(app)).toEqual([]);
  });

  it('receives no failed push registration', async () => {
    const app = new TestApp();
    jest.spyOn(app.services.push, 'register').mockRejectedValue(new Error('No distributor'));

    await app.launch();

    expect(listSources(app)).toEqual([]);
  });
});
