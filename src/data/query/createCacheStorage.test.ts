import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';

import { createCacheStorage, queryCacheKey } from './createCacheStorage';
import { createQueryClient } from './createQueryClient';

it('stores only the listed routes', async () => {
  const storage = new FakeKeyValueStorage();
  const queryClient = createQueryClient();
  createCacheStorage(queryClient, storage).startPersisting();

  queryClient.setQueryData(['listTeams', {}], { items: [] });
  queryClient.setQueryData(['listReportedMessages', {}], { items: [] });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(JSON.parse(String(storage.items[queryCacheKey])).clientState.queries).toMatchObject([
    { queryKey: ['listTeams', {}] },
  ]);
});
