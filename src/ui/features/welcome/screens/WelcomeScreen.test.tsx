import { press, TestApp } from '@dev/testing/TestApp';

it("opens the server's privacy page before a club is chosen", async () => {
  const app = new TestApp({ user: 'none' });
  await app.launch();

  await press('Privacy policy', 'link');

  expect(app.services.linkOpener.openedUrls).toEqual([`${app.server.apiBaseUrl}/privacy#en`]);
});
