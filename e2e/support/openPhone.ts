import { randomUUID } from 'node:crypto';

import type { Browser, BrowserContextOptions } from 'playwright-core';

import { pushTokenKey, buildSessionItems } from '@dev/storageItems';
import type { TestServer } from '@dev/testing/TestServer';

import { Phone } from './Phone';

export interface PhoneOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'locale' | 'timezoneId' | 'viewport' | 'deviceScaleFactor'
> {
  /** Starts signed in. With neither this nor `asGuestOf`, the phone is a fresh install. */
  as?: { token: string };
  asGuestOf?: { id: string };
  favouriteTeamIds?: string[];
}

async function loadSessionItems(
  server: TestServer,
  { as, asGuestOf, favouriteTeamIds }: PhoneOptions,
): Promise<Record<string, string>> {
  if (!as && !asGuestOf) return {};
  const { body } = await server.request('getHome', { as, asGuestOf });
  return buildSessionItems(
    { club: body.club, member: body.member },
    as?.token ?? '',
    favouriteTeamIds,
  );
}

/**
 * Shows each sheet at its final position. Playwright can click before the slide has started, and
 * the click is lost when the control then moves between `mousedown` and `mouseup`.
 */
function disableSheetAnimation(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[role="dialog"] > * > * { transform: none !important }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Opens the preview on a phone with a notch, whose clock starts at the server's time. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  server: TestServer,
  options: PhoneOptions,
): Promise<Phone> {
  const pushToken = `push-${randomUUID()}`;
  const items = { ...(await loadSessionItems(server, options)), [pushTokenKey]: pushToken };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    viewport: options.viewport ?? { width: 390, height: 844 },
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timezoneId ?? 'Europe/Amsterdam',
    colorScheme: options.colorScheme,
    deviceScaleFactor: options.deviceScaleFactor,
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
  });
  await context.clock.setSystemTime(server.clock.now());
  await context.addInitScript(disableSheetAnimation);
  const phone = new Phone(await context.newPage(), pushToken);
  const devTools = await context.newCDPSession(phone.page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await phone.page.goto(previewUrl);
  return phone;
}
