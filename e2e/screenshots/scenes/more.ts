import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

function openMore({ phone, t }: SceneContext): Promise<void> {
  return phone.openTab(t('common.tabs.More'));
}

async function enableCalendarSync(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openMore(context);
  await phone.press(t('calendar.title'), 'switch');
  await phone.waitForText(new RegExp(t('calendar.justNow')));
}

async function openCalendarFeed(context: SceneContext): Promise<void> {
  await openMore(context);
  await context.phone.press(new RegExp(`^${context.t('calendar.feed.title')}`));
  await context.phone.waitForText(context.t('calendar.feed.privacyHint'));
}

export const scenes: Scene[] = [
  { name: 'more-feed-new', user: demoLogins.player.name, open: openCalendarFeed },
  { name: 'more-feed-address', user: demoLogins.parent.name, open: openCalendarFeed },
  { name: 'more-member', user: demoLogins.parent.name, open: enableCalendarSync },
  {
    name: 'more-admin',
    user: demoLogins.admin.name,
    async open(context) {
      const { phone, t } = context;
      await openMore(context);
      await phone.getText(new RegExp(t('more.version', { version: '' }))).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'more-guest',
    user: 'guest',
    async open(context) {
      await openMore(context);
      await context.phone.waitForText(context.t('more.guestHint'));
    },
  },
  {
    name: 'more-language',
    user: demoLogins.player.name,
    async open(context) {
      const { phone, t } = context;
      await openMore(context);
      await phone.press(new RegExp(`^${t('more.language')}`));
      await phone.waitForText(t('more.deviceLanguage'));
    },
  },
  {
    name: 'more-licences',
    user: 'guest',
    async open(context) {
      const { phone, t } = context;
      await phone.getControl(t('common.tabs.More'), 'tab').waitFor();
      await phone.page.evaluate(() => (window.previewServices.push.platform = 'android'));
      await openMore(context);
      await phone.press(t('more.licences.title'));
      await phone.waitForText(t('more.licences.openSource'));
    },
  },
  {
    name: 'more-calendar-denied',
    user: demoLogins.player.name,
    async open(context) {
      const { phone, t } = context;
      await openMore(context);
      await phone.page.evaluate(() => (window.previewServices.calendar.isAccessAllowed = false));
      await phone.press(t('calendar.title'), 'switch');
      await phone.waitForText(t('calendar.noAccess'));
    },
  },
  {
    name: 'more-calendar-revoked',
    user: demoLogins.player.name,
    async open(context) {
      const { phone, t } = context;
      await enableCalendarSync(context);
      await phone.openTab(t('common.tabs.Home'));
      await phone.page.evaluate(() => {
        window.previewServices.calendar.isAccessAllowed = false;
        window.previewServices.appLifecycle.foregroundChanged.emit(true);
      });
      await phone.waitForText(t('calendar.accessRevoked'));
    },
  },
  {
    name: 'more-calendar-failed',
    expectedErrors: ['reconcileCalendar failed Error: The calendar store is unavailable'],
    user: demoLogins.player.name,
    async open(context) {
      const { phone, t } = context;
      await openMore(context);
      await phone.page.evaluate(() => {
        window.previewServices.calendar.ensureCalendar = () =>
          Promise.reject(new Error('The calendar store is unavailable'));
      });
      await phone.press(t('calendar.title'), 'switch');
      await phone.waitForText(t('calendar.failed'));
    },
  },
];
