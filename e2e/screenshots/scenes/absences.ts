import { demoLogins } from '@dev/demoLogins';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'absence-new',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await phone.press(t('home.add'));
      await phone.press(t('absences.add'));
      await phone.waitForText(/^\d+ (answers|nieuwe afmeldingen)/);
    },
  },
  {
    name: 'absence-date',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await phone.press(t('home.add'));
      await phone.press(t('absences.add'));
      await phone.press(new RegExp(`^${t('absences.from')}:`));
    },
  },
  {
    name: 'absence-list',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.More'));
      await phone.press(t('absences.title'));
      await phone.waitForText(/Holiday/);
    },
  },
  {
    name: 'absence-empty',
    user: demoLogins.player.name,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.More'));
      await phone.press(t('absences.title'));
      await phone.waitForText(t('absences.empty'));
    },
  },
];
