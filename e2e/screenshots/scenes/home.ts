import { demoLogins } from '@dev/demoLogins';
import type { AgendaItem } from '@stickside/contract';

import type { Phone } from '../../support/Phone';
import { continueAsGuest } from '../../support/startSession';
import type { Scene } from '../Scene';
import { rewriteResponse } from '../sceneSteps';

async function reloadAgenda(
  phone: Phone,
  rewriteItems: (items: AgendaItem[]) => AgendaItem[],
): Promise<void> {
  await rewriteResponse(phone, 'getHome', home => ({ ...home, items: rewriteItems(home.items) }));
  await phone.page.reload();
}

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
      await phone.waitForText(t('attendance.pending'));
    },
  },
  {
    name: 'home-to-answer',
    user: demoLogins.parent.name,
    open: ({ phone, t }) => phone.press(new RegExp(t('home.filterToAnswer')), 'radio'),
  },
  {
    name: 'home-overlap',
    user: demoLogins.player.name,
    async open({ phone, t }) {
      await reloadAgenda(phone, items => {
        const [firstItem, secondItem] = items.filter(
          item => item.canAnswer && item.attendance.some(({ state }) => state !== 'absent'),
        );
        return firstItem && secondItem
          ? [
              firstItem,
              {
                ...secondItem,
                startsAt: firstItem.startsAt,
                endsAt: firstItem.endsAt,
                meetAt: undefined,
              },
            ]
          : [];
      });
      await phone.waitForText(t('home.overlapYou'));
    },
  },
  {
    name: 'home-empty-admin',
    user: demoLogins.admin.name,
    async open({ phone, t }) {
      await reloadAgenda(phone, () => []);
      await phone.waitForText(t('admin.setup'));
    },
  },
  {
    name: 'home-guest',
    user: 'guest',
    open: ({ phone }) => phone.waitForText(/Duinrand D1/),
  },
  {
    name: 'home-guest-empty',
    async open({ phone, t }) {
      await continueAsGuest(phone, t, 'HC Duinrand');
      await phone.press(t('common.continue'));
      await phone.waitForText(t('home.noTeams'));
    },
  },
];
