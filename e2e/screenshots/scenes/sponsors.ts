import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

const user = demoLogins.admin.name;

async function openSponsors({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.admin'));
  await phone.press(new RegExp(`^${t('sponsors.title')}`));
  await phone.waitForText('Fietsen van Dijk');
}

export const scenes: Scene[] = [
  { name: 'sponsors-list', user, open: openSponsors },
  {
    name: 'sponsors-form',
    user,
    async open(context) {
      await openSponsors(context);
      await context.phone.press(`${context.t('common.edit')}: Fietsen van Dijk`);
      await context.phone.waitForText(context.t('sponsors.editTitle'));
    },
  },
];
