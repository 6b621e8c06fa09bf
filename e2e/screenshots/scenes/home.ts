import { demoLogins } from '@dev/demoLogins';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'home-parent',
    user: demoLogins.parent.name,
    open: ({ phone }) => phone.waitForText('Tijn'),
  },
  {
    name: 'home-offline',
    user: demoLogins.player.name,
    async open({ phone, t }) {
      await phone.waitForText(t('activities.cancelled'));
      await phone.setConnected(false);
      await phone.press(/^Daan de Wit: /);
      await phone.waitForText(t('attendance.waiting'));
    },
  },
];
