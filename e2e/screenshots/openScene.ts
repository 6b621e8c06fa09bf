import type { Page } from 'playwright-core';

import type { DemoClub } from '@dev/seed/DemoClub';
import type { TestServer } from '@dev/testing/TestServer';
import { createSession } from '@server/modules/auth/sessions';
import type { Language } from '@stickside/contract';
import { createI18n } from '@ui/shared/i18n/resources';

import type { PhoneOptions } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { PhoneHost } from '../support/startPhoneHost';
import type { Scene } from './Scene';

export const sceneVariants = {
  light: { locale: 'en' },
  dark: { locale: 'en', colorScheme: 'dark' },
  'dutch-narrow': { locale: 'nl', viewport: { width: 320, height: 693 } },
} satisfies Record<string, PhoneOptions & { locale: Language }>;

export type VariantName = keyof typeof sceneVariants;

export interface SceneEnvironment extends Pick<PhoneHost, 'openPhone'> {
  server: TestServer;
  demo: DemoClub;
}

async function getUserOptions(
  { db, now, clubId, getId }: DemoClub,
  user: string | undefined,
): Promise<PhoneOptions> {
  if (!user) return {};
  const favouriteTeamIds = [getId('Dames 1'), getId('MO14-2')];
  if (user === 'guest') return { favouriteTeamIds, asGuestOf: { id: clubId } };
  return { favouriteTeamIds, as: { token: await createSession(db, getId(user), now) } };
}

export async function closeScene(page: Page): Promise<void> {
  // Otherwise a write that the scene intercepts could reach the shared club once its route is removed.
  await page.goto('about:blank');
  // A scene's route handler that awaits a response would reject unhandled when the context closes.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
}

export async function openScene(
  { openPhone, server, demo }: SceneEnvironment,
  scene: Scene,
  options: PhoneOptions & { locale: Language },
): Promise<Phone> {
  const phone = await openPhone({ ...options, ...(await getUserOptions(demo, scene.user)) });
  try {
    await scene.open({ phone, server, demo, t: createI18n(options.locale).t });
    return phone;
  } catch (error) {
    await closeScene(phone.page);
    throw error;
  }
}
