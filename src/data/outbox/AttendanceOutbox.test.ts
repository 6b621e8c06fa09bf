import { FakeClock } from '@dev/FakeClock';
import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';
import { buildAttendanceEntry } from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';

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

async function tapActivities(outbox: AttendanceOutbox, activityCount = 1) {
  for (let index = 0; index < activityCount; index += 1) {
    outbox.enqueueAnswer({
      ...buildAttendanceEntry({ state: 'present' }),
      itemType: 'training',
      itemId: createFixtureId(),
      expectedStartsAt: '2027-03-12T18:00:00Z',
      previousState: 'unknown',
    });
  }
  await jest.advanceTimersByTimeAsync(0);
}

async function storeUnsentAnswers(answerCount: number) {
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

  it('drops a refused answer and sends the next', async () => {
    const { outbox, request } = await openOutbox();
    request.mockRejectedValueOnce(new ApiError('forbidden', 'forbidden'));

    await tapActivities(outbox, 2);

    expect(request).toHaveBeenCalledTimes(2);
    expect(outbox.getPendingAnswers()).toEqual([]);
  });

  it("does not send another member's answers", async () => {
    const { outbox, request } = await openOutbox(await storeUnsentAnswers(1), childFixture.id);

    await outbox.replay();

    expect(request).not.toHaveBeenCalled();
  });

  it('keeps the other answers when a stored one is damaged', async () => {
    const storage = await storeUnsentAnswers(3);
    storage.items['stickside.outbox'] = String(storage.items['stickside.outbox']).replace(
      '"present"',
      '7',
    );

    const { outbox } = await openOutbox(storage);

    expect(outbox.getPendingAnswers()).toHaveLength(2);
  });
});
