import { dehydrate } from '@tanstack/react-query';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';

import { deserializeCache, serializeCache } from './cacheSerialization';
import { createQueryClient } from './createQueryClient';
import { homeQueryKey } from './homeQuery';
import { pagedKeySuffix } from './routeQueries';

function serializeQueries(entries: [unknown[], unknown][]) {
  const queryClient = createQueryClient();
  for (const [queryKey, data] of entries) queryClient.setQueryData(queryKey, data);
  return serializeCache({ timestamp: 1, buster: '', clientState: dehydrate(queryClient) });
}

function serializeOversizedCache() {
  const items = Array.from({ length: 200 }, () =>
    buildMatchItem({ cancelReason: 'é'.repeat(100) }),
  );
  const home = { items, club: clubFixture, member: memberFixture, unknownTeamIds: [] };
  const schedules = Array.from({ length: 200 }, (_value, index): [unknown[], unknown] => [
    ['getTeamSchedule', index],
    { items: items.slice(0, 20) },
  ]);
  return serializeQueries([...schedules, [homeQueryKey, home]]);
}

describe('the stored cache', () => {
  it('stays under 1 MB after the schedules of 200 teams were opened', () => {
    expect(new Blob([serializeOversizedCache()]).size).toBeLessThan(1_000_000);
  });

  it('keeps Home when other queries do not fit', () => {
    const { queries } = deserializeCache(serializeOversizedCache()).clientState;

    expect(queries[0]?.queryKey).toEqual(homeQueryKey);
  });

  it('keeps only the first page of a paged query', () => {
    const pages = [{ items: [], nextCursor: 'second' }, { items: [] }];

    const text = serializeQueries([
      [['listMatches', {}, pagedKeySuffix], { pages, pageParams: [null, 'second'] }],
    ]);

    expect(deserializeCache(text).clientState.queries[0]?.state.data).toEqual({
      pages: [pages[0]],
      pageParams: [null],
    });
  });
});
