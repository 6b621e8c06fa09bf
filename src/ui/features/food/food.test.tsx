import { fireEvent, screen } from '@testing-library/react-native';

import { fakeNativeViews } from '@dev/fakeNativeViews';
import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { press, TestApp } from '@dev/testing/TestApp';
import type { FoodOrdering } from '@stickside/contract';

const orderingUrl = 'https://example.org/order';
const videoId = 'DuinrandBar';

async function openFood(ordering: FoodOrdering = { orderingUrl, videoId }, isAdmin = false) {
  const app = new TestApp({
    member: { isAdmin },
    club: { modules: { ...clubFixture.modules, food: true } },
  });
  app.server.respond('getFoodOrdering', ordering);
  await app.launch();
  await press('More');
  await press('Food ordering');
  return app;
}

it('passes the views only their URL or video id, without the session token', async () => {
  const commonProps = {
    accessibilityLabel: expect.any(String),
    onLoad: expect.any(Function),
    onError: expect.any(Function),
  };

  await openFood();

  expect(screen.UNSAFE_getAllByType(fakeNativeViews.WebPage).at(-1)?.props).toEqual({
    ...commonProps,
    url: orderingUrl,
  });
  expect(screen.UNSAFE_getByType(fakeNativeViews.VideoPlayer).props).toEqual({
    ...commonProps,
    videoId,
    height: expect.any(Number),
  });
});

it.each([
  ['Ordering page', "This didn't load"],
  ['Video from your club', "The video didn't load."],
])('reloads "%s" on Retry', async (label, expectedError) => {
  await openFood();
  fireEvent(screen.getByLabelText(label), 'error');
  expect(screen.getByText(expectedError)).toBeVisible();

  await press('Retry');

  expect(screen.getByLabelText(label)).toBeVisible();
  expect(screen.queryByText(expectedError)).toBeNull();
});

it('unmounts the player when the video is hidden', async () => {
  await openFood();

  await press(/Hide video/);

  expect(screen.UNSAFE_queryByType(fakeNativeViews.VideoPlayer)).toBeNull();
});

it('opens the ordering page in the browser', async () => {
  const { services } = await openFood();

  await press('Open in your browser');

  expect(services.linkOpener.openedUrls).toEqual([orderingUrl]);
});

it.each([
  [false, 'Ask a club admin to add the ordering page.'],
  [true, 'Open club settings'],
])(
  'shows the empty state for isAdmin=%s when `orderingUrl` is null',
  async (isAdmin, expectedText) => {
    await openFood({ orderingUrl: null, videoId: null }, isAdmin);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
