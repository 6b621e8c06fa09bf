import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { press, TestApp } from '@dev/testing/TestApp';
import type { DevicePlatform } from '@stickside/contract';

async function openMore(platform: DevicePlatform, language = 'en') {
  const app = new TestApp({ user: 'guest' });
  app.services.push.platform = platform;
  app.services.locale.languageCodes = [language];
  await app.launch();
  await press(/^(More|Meer)$/);
  return app;
}

it.each([
  ['en', 'Licences', /Embedded FCM Distributor.* Lesser General Public License.* version 2\.1/],
  ['nl', 'Licenties', /Embedded FCM Distributor.* Lesser General Public License.* versie 2\.1/],
])('names the library and its licence in %s', async (language, rowName, expectedNotice) => {
  await openMore('android', language);

  await press(rowName);

  expect(screen.getByText(expectedNotice)).toBeVisible();
});

it("names the library's version in build.gradle", async () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');
  const version = /embedded-fcm-distributor:([\w.-]+)/.exec(buildScript)?.[1];
  await openMore('android');

  await press('Licences');

  expect(screen.getByText(`Distributor ${version}`, { exact: false })).toBeVisible();
});

it.each([
  ['Read the licence', 'https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html'],
  ['View the source code', 'https://codeberg.org/UnifiedPush/android-embedded_fcm_distributor'],
])('opens the URL of "%s"', async (linkName, expectedUrl) => {
  const { services } = await openMore('android');
  await press('Licences');

  await press(linkName, 'link');

  expect(services.linkOpener.openedUrls).toEqual([expectedUrl]);
});

it('has no row on iOS, whose build does not contain the library', async () => {
  await openMore('ios');

  expect(screen.queryByText('Licences')).toBeNull();
});
