import { screen } from '@testing-library/react-native';

import { fakeNativeViews } from '@dev/fakeNativeViews';
import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { press, TestApp } from '@dev/testing/TestApp';

const orderingUrl = 'https://example.org/order';

async function openFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = new TestApp({ club: { modules: { ...clubFixture.modules, food: true } } });
  app.server.respond('getFoodOrdering', { orderingUrl, videoId: null });
  app.services.views = {
    ...fakeNativeViews,
    WebPage() {
      throw new Error('WebPage failed to render');
    },
  };
  await app.launch();
  await press('More');
  await press('Food ordering');
  return app;
}

describe('a screen that fails to render', () => {
  it('offers Back, which returns to the previous screen', async () => {
    await openFailingScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();

    await press('Go back');

    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  it("is reported with the screen's name", async () => {
    const app = await openFailingScreen();

    expect(app.services.errorReporter.reports).toEqual([
      { kind: 'screen', source: 'Food', error: new Error('WebPage failed to render') },
    ]);
  });

  it('renders again on Retry', async () => {
    const app = await openFailingScreen();
    app.services.views = fakeNativeViews;

    await press('Retry');

    expect(screen.getByText(orderingUrl)).toBeVisible();
  });
});
