import { screen } from '@testing-library/react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { openAdmin } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';

it('filters on home matches that lack a referee', async () => {
  const { server } = await openAdmin();
  server.respond('listMatches', ({ query }) => ({
    items: query.filter === 'withoutReferee' ? [buildMatchItem()] : [],
  }));
  await press('Matches');

  await press('Needs referees', 'radio');

  expect(screen.getByText('Zwaluwen D3')).toBeVisible();
});

it('tags only the matches that need a referee', async () => {
  const { server } = await openAdmin();
  const items = [{ ...buildMatchItem(), needsReferee: true }, buildMatchItem()];
  server.respond('listMatches', { items });

  await press('Matches');

  expect(screen.getAllByRole('button', { name: /Needs referees/ })).toHaveLength(1);
});

it('refetches the list on Retry', async () => {
  const { server } = await openAdmin();
  server.fail('listMatches', 'conflict');
  await press('Matches');
  server.respond('listMatches', { items: [] });

  await press('Retry');

  expect(screen.getByText('No upcoming matches')).toBeVisible();
});
