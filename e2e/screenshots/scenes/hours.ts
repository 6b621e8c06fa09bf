import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

const { trainer, player, admin } = demoLogins;

async function openOwnContracts({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.hours'));
  await phone.waitForText(new RegExp(`${t('hours.thisWeek')}|${t('hours.own.empty')}`));
}

async function openContract(context: SceneContext): Promise<void> {
  await openOwnContracts(context);
  await context.phone.press(/^Coach MO14-1/);
  await context.phone.waitForText(context.t('hours.total'));
}

async function openAllContracts({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.admin'));
  await phone.press(t('admin.menu.contracts'));
  await phone.waitForText(t('hours.thisWeek'));
}

export const scenes: Scene[] = [
  { name: 'hours-contracts', user: trainer.name, open: openOwnContracts },
  { name: 'hours-empty', user: player.name, open: openOwnContracts },
  { name: 'hours-weeks', user: trainer.name, open: openContract },
  {
    name: 'hours-entry',
    user: trainer.name,
    async open(context) {
      await openContract(context);
      await context.phone.press(/Planning the week/);
    },
  },
  { name: 'hours-admin', user: admin.name, open: openAllContracts },
  {
    name: 'hours-export',
    user: admin.name,
    async open(context) {
      await openAllContracts(context);
      await context.phone.press(new RegExp(context.t('hours.export')));
    },
  },
  {
    name: 'hours-form',
    user: admin.name,
    async open(context) {
      await openAllContracts(context);
      await context.phone.press(context.t('hours.addContract'));
      await context.phone.waitForText(context.t('hours.documentHint'));
    },
  },
];
