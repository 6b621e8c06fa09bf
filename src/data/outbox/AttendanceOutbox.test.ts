import { FakeClock } from '@dev/FakeClock';
import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';
import { buildAttendanceEntry } from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import type { AttendanceState } from '@stickside/contract';

import { ApiError } from '../api/ApiError';
import { DeviceStorage } from '../storage/DeviceStorage';
import { AttendanceOutbox } from './AttendanceOutbox';

async function openOutbox(
  keyValueStorage = new FakeKeyValueStorage(),
  memberId = memberFixture.id,
) {
  const request = jest.fn().mockImplementation((_name, { body }) => Promise.resolve(body));
  const storage = await DeviceStorage.open(keyValueStorage);
  const outbox = new AttendanceOutbox({
    storage,
    api: { request },
    clock: new FakeClock(),
    getMemberId: () => memberId,
  });
  return { outbox, request, keyValueStorage };
}

function buildTap(state: AttendanceState, itemId = createFixtureId()) {
  return {
    ...buildAttendanceEntry({ state }),
    itemType: 'training',
    itemId,
    expectedStartsAt: '2027-03-12T18:00:00Z',
    previousState: 'unknown',
  } as const;
}

async function tapActivities(outbox: AttendanceOutbox, activityCount = 1) {
  for (let index = 0; index < activityCount; index += 1) outbox.enqueueAnswer(buildTap('present'));
  await jest.advanceTimersByTimeAsync(0);
}

async function storePendingAnswers(answerCount: number) {
  const { outbox, request, keyValueStorage } = await openOutbox();
  request.mockRejectedValue(new ApiError('offline', 'offline'));
  await tapActivities(outbox, answerCount);
  outbox.stop();
  return keyValueStorage;
}

describe('AttendanceOutbox', () => {
  it.each(['timeout', 'rateLimited', 'internal', 'unavailable', 'unauthenticated'] as const)(
    'keeps an answer after the error %s',
    async code => {
      const { outbox, request } = await openOutbox();
      request.mockRejectedValue(new ApiError(code, code));

      await tapActivities(outbox);

      expect(outbox.getPendingAnswers()).toHaveLength(1);
    },
  );

  it('sends again after it is stopped and started', async () => {
    const { outbox, request } = await openOutbox();
    outbox.stop();
    outbox.start();

    await tapActivities(outbox);

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('retries after 1, 2 and 4 seconds', async () => {
    const { outbox, request } = await openOutbox();
    request.mockRejectedValue(new ApiError('internal', 'internal'));
    await tapActivities(outbox);

    await jest.advanceTimersByTimeAsync(14_999);

    expect(request).toHaveBeenCalledTimes(4);
  });

  it('removes an answer after a non-retryable error and sends the next', async () => {
    const { outbox, request } = await openOutbox();
    request.mockRejectedValueOnce(new ApiError('forbidden', 'forbidden'));

    await tapActivities(outbox, 2);

    expect(request).toHaveBeenCalledTimes(2);
    expect(outbox.getPendingAnswers()).toEqual([]);
  });

  it('sets previousState to the saved state for an answer that replaced one in flight', async () => {
    const { outbox, request } = await openOutbox();
    const itemId = createFixtureId();
    outbox.enqueueAnswer(buildTap('present', itemId));
    request.mockRejectedValue(new ApiError('offline', 'offline'));

    outbox.enqueueAnswer(buildTap('absent', itemId));
    await jest.advanceTimersByTimeAsync(0);

    expect(outbox.getPendingAnswers()).toMatchObject([
      { state: 'absent', previousState: 'present' },
    ]);
  });

  it("does not send another member's answers", async () => {
    const { outbox, request } = await openOutbox(await storePendingAnswers(1), childFixture.id);

    await outbox.replay();

    expect(request).not.toHaveBeenCalled();
  });

  it('keeps the other answers when a stored one fails its schema', async () => {
    const storage = await storePendingAnswers(3);
    storage.items['stickside.outbox'] = String(storage.items['stickside.outbox']).replace(
      '"present"',
      '7',
    );

    const { outbox } = await openOutbox(storage);

    expect(outbox.getPendingAnswers()).toHaveLength(2);
  });
});

describe('AttendanceOutbox after a programming error', () => {
  const error = new TypeError('undefined is not a function');
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  it('sends each answer once', async () => {
    const { outbox, request } = await openOutbox();
    request.mockRejectedValue(error);

    await tapActivities(outbox, 2);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(request).toHaveBeenCalledTimes(2);
    expect(outbox.getPendingAnswers()).toEqual([]);
  });

  it('reports the error to answerFailed and to the console', async () => {
    const { outbox, request } = await openOutbox();
    const listener = jest.fn();
    outbox.answerFailed.subscribe(listener);
    request.mockRejectedValue(error);

    await tapActivities(outbox);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ error }));
    expect(consoleError).toHaveBeenCalledWith(expect.any(String), error);
  });

  it('does not emit answerFailed when a listener of answerSaved throws', async () => {
    const { outbox } = await openOutbox();
    const listener = jest.fn();
    outbox.answerFailed.subscribe(listener);
    outbox.answerSaved.subscribe(() => {
      throw error;
    });

    await tapActivities(outbox);

    expect(consoleError).toHaveBeenCalledWith(expect.any(String), error);
    expect(listener).not.toHaveBeenCalled();
  });
});
