import { demoLogins } from '@dev/demoLogins';
import type { AgendaItem } from '@stickside/contract';

import type { Phone } from '../../support/Phone';
import { continueAsGuest } from '../../support/startSession';
import type { Scene } from '../Scene';
import { rewriteResponse } from '../sceneSteps';

/** Shows only the items that `rewriteItems` returns, and the later events. */
async function reloadAgenda(
  phone: Phone,
  rewriteItems: (items: AgendaItem[]) => AgendaItem[],
): Promise<void> {
  await rewriteResponse(phone, 'getHome', home => ({
    ...home,
    items: rewriteItems(home.items),
    results: [],
  }));
  await phone.page.reload();
}

async function reloadWithClubZone(phone: Phone, timeZone: string): Promise<void> {
  await rewriteResponse(phone, 'getHome', home => ({ ...home, club: { ...home.club, timeZone } }));
  await phone.page.reload();
}

function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

export const scenes: Scene[] = [
  {
    name: 'home-parent',
    user: demoLogins.parent.name,
    open: ({ phone }) => phone.waitForText('Tijn'),
  },
  {
    name: 'home-squad',
    user: demoLogins.trainer.name,
    open: ({ phone }) =>
      phone
        .getText(/(no|geen)\skeeper/)
        .first()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'home-child',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await phone.press('Fleur', 'radio');
      await phone.waitForText(new RegExp(t('home.nextMatch')));
    },
  },
  {
    name: 'home-match-day',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await reloadAgenda(phone, items => items.filter(item => item.itemType !== 'training'));
      await phone.waitForText(new RegExp(t('home.nextMatch')));
    },
  },
  {
    name: 'home-later',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await reloadAgenda(phone, items => items.filter(item => item.title === 'Pancake dinner'));
      await phone.waitForText(t('home.later'));
    },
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
    name: 'home-rejected-answers',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await phone.page.route('**/attendance', route =>
        route.fulfill({ status: 409, json: { code: 'activityMoved', message: 'activityMoved' } }),
      );
      await phone.waitForText('Tijn');
      await phone.setConnected(false);
      await phone.press(/^Tijn .*: /);
      await phone.press(/^Fleur .*: /);
      await phone.setConnected(true);
      await phone.waitForText(t('attendance.rejectedCount', { count: 2 }));
    },
  },
  {
    name: 'home-running-event-and-meetings',
    user: demoLogins.parent.name,
    async open({ phone, server }) {
      const now = server.clock.now().toISOString();
      await reloadAgenda(phone, items => {
        const event = items.find(item => item.itemType === 'event');
        const match = items.find(item => item.meetAt !== undefined);
        if (!event || !match) return [];
        const entries = new Map(
          items.flatMap(item => item.attendance).map(entry => [entry.memberId, entry]),
        );
        const attendance = [...entries.values()].slice(0, 2).map((entry, index) => ({
          ...entry,
          meetAt: addMinutes(match.startsAt, 15 * index - 45),
        }));
        return [
          {
            ...event,
            title: 'Team weekend',
            startsAt: addMinutes(now, -2_880),
            endsAt: addMinutes(now, 240),
          },
          { ...match, attendance },
        ];
      });
      await phone.waitForText('Team weekend');
    },
  },
  {
    name: 'home-other-zone',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await reloadWithClubZone(phone, 'Europe/London');
      await phone.waitForText(t('activities.localTimes'));
    },
  },
  {
    name: 'home-other-zone-detail',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      await reloadWithClubZone(phone, 'Europe/London');
      await phone.press(new RegExp(t('home.nextMatch'), 'i'));
      await phone.waitForText(t('activityDetail.attendance'));
      await phone.waitForText(t('activities.localTimes'));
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
      await phone.waitForText(t('home.manageClub'));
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
