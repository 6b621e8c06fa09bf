import { routes, type RouteName, type RouteOutput } from '@stickside/contract';

import type { Phone } from '../support/Phone';
import type { SceneContext } from './Scene';

export async function openClubTab(
  { phone, t }: SceneContext,
  tab: 'agenda' | 'results' | 'trainings' | 'info',
): Promise<void> {
  await phone.openTab(t('common.tabs.Club'));
  await phone.openTab(t(`club.tabs.${tab}`));
}

export async function openTeamTab(
  { phone, t }: SceneContext,
  teamName: string,
  tabName: 'schedule' | 'results' | 'standings' | 'players',
): Promise<void> {
  await phone.openTab(t('common.tabs.Teams'));
  await phone.waitForText(t('teams.sections.favourite'));
  await phone.getText(teamName).first().click();
  await phone.openTab(t(`teams.tabs.${tabName}`));
}

/** Applies `rewriteBody` to each response of the GET route `name` that `phone` receives. */
export async function rewriteResponse<Name extends RouteName>(
  phone: Phone,
  name: Name,
  rewriteBody: (body: RouteOutput<Name>) => RouteOutput<Name>,
): Promise<void> {
  const pathPattern = new RegExp(`${routes[name].path.replace(/:\w+/g, '[^/]+')}$`);
  await phone.page.route(
    url => pathPattern.test(url.pathname),
    async route => {
      const response = await route.fetch();
      await route.fulfill({ json: rewriteBody((await response.json()) as RouteOutput<Name>) });
    },
  );
}
