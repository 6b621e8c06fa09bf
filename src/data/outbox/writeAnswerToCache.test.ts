import { QueryObserver } from '@tanstack/react-query';

import { buildAttendanceEntry, buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import type { AgendaItem } from '@stickside/contract';

import { createQueryClient } from '../query/createQueryClient';
import { homeQueryKey } from '../query/homeQuery';
import { getRouteQueryKey } from '../query/routeQueries';
import { writeAnswerToCache } from './writeAnswerToCache';

const training = buildTrainingItem();
const entry = buildAttendanceEntry({ state: 'present' });
const answer = {
  ...entry,
  itemType: 'training',
  itemId: training.id,
  previousState: 'unknown',
} as const;
const answeredTraining = {
  ...training,
  attendance: [entry],
  attendanceCounts: { present: 1, absent: 0, unknown: 11 },
};

describe.each([
  ['Home', homeQueryKey, (item: AgendaItem) => ({ items: [item] })],
  [
    'the detail',
    getRouteQueryKey('getTraining', { params: { id: training.id } }),
    (item: AgendaItem) => item,
  ],
])('writeAnswerToCache for %s', (_name, queryKey, buildResponse) => {
  it('applies the answer to the cached data', () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKey, buildResponse(training));

    writeAnswerToCache(queryClient, answer);

    expect(queryClient.getQueryData(queryKey)).toEqual(buildResponse(answeredTraining));
  });

  it('restarts a fetch that began before the answer was saved', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest
      .fn()
      .mockResolvedValueOnce(buildResponse(training))
      .mockResolvedValue(buildResponse(answeredTraining));
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

    writeAnswerToCache(queryClient, answer);
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryData(queryKey)).toEqual(buildResponse(answeredTraining));
  });

  it('keeps an invalidated query invalidated', async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKey, buildResponse(training));
    await queryClient.invalidateQueries({ queryKey });

    writeAnswerToCache(queryClient, answer);

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});
