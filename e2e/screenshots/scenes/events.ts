import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

async function openEvent({ phone, t }: SceneContext): Promise<void> {
  await phone.press(/Pancake dinner/);
  await phone.waitForText(t('activityDetail.attendance'));
}

async function openEventForm(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openEvent(context);
  await phone.press(t('common.moreActions'));
  await phone.press(t('activityDetail.event.edit'));
  await phone.waitForText(/\(Terrace\)/);
}

async function openLocationPicker(context: SceneContext): Promise<void> {
  await openEventForm(context);
  await context.phone.press(/\(Terrace\)/);
  await context.phone.waitForText(context.t('pickers.addLocation'));
}

async function openClubEvents({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.Club'));
  await phone.press(t('club.filters.events'), 'radio');
  await phone.getControl(/Club party/).waitFor();
}

async function openClubEvent(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openClubEvents(context);
  await phone.press(/Club party/);
  await phone.waitForText(t('activityDetail.attendance'));
}

const user = demoLogins.parent.name;

export const scenes: Scene[] = [
  { name: 'events-detail', user, open: openEvent },
  {
    name: 'events-several-days',
    user: demoLogins.player.name,
    async open({ phone, t, demo }) {
      const { id } = await demo.db
        .selectFrom('activities')
        .select('id')
        .where(eb => eb.and({ clubId: demo.clubId, title: 'Team weekend' }))
        .executeTakeFirstOrThrow();
      await phone.waitForText('Heren 2');
      await phone.openNotification({ type: 'event', id });
      await phone.waitForText(t('activityDetail.attendance'));
    },
  },
  {
    name: 'events-new',
    user,
    async open({ phone, t }) {
      await phone.press(t('home.add'));
      await phone.press(t('teams.addEvent'));
      await phone.waitForText(t('events.inviteParents'));
    },
  },
  {
    name: 'events-reply',
    user,
    async open(context) {
      await openEvent(context);
      await context.phone.press(new RegExp(context.t('events.replyFor', { name: 'Fleur' })));
      await context.phone.waitForText(context.t('activityDetail.reasonHint'));
    },
  },
  {
    name: 'events-question-form',
    user,
    async open(context) {
      const { phone, t } = context;
      await openEventForm(context);
      await phone.press(t('events.hasDeadline'), 'switch');
      await phone.enterText(t('events.question'), 'Can you bring a pan?');
      await phone.getText(t('events.keepRepliesHint')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'events-club-agenda', user, open: openClubEvents },
  { name: 'events-club', user, open: openClubEvent },
  { name: 'events-club-admin', user: demoLogins.admin.name, open: openClubEvent },
  {
    name: 'events-club-names',
    user: demoLogins.admin.name,
    async open(context) {
      await openClubEvent(context);
      await context.phone.press(new RegExp(context.t('events.club.showNames')));
      await context.phone
        .getControl(/^\d+\s/, 'radio')
        .first()
        .waitFor();
    },
  },
  {
    name: 'events-club-new',
    user: demoLogins.admin.name,
    async open({ phone, t }) {
      await phone.press(t('home.add'));
      await phone.press(t('events.club.add'));
      await phone.waitForText(t('events.club.audience'));
    },
  },
  { name: 'events-form', user, open: openEventForm },
  {
    name: 'events-form-errors',
    user,
    async open(context) {
      const { phone, t } = context;
      await openEventForm(context);
      await phone.enterText(t('events.title'), '');
      await phone.pickDateTime(/: 20:30$/, '17:00');
      await phone.press(t('common.save'));
      await phone.waitForText(t('validation.endBeforeStart'));
    },
  },
  { name: 'events-locations', user, open: openLocationPicker },
  {
    name: 'events-edit-location',
    user,
    async open(context) {
      await openLocationPicker(context);
      await context.phone.press(context.t('pickers.editLocation', { name: 'The Visser family' }));
      await context.phone.waitForText(context.t('pickers.teamLocationHint'));
    },
  },
  {
    name: 'events-new-location',
    user,
    async open(context) {
      await openLocationPicker(context);
      await context.phone.press(context.t('pickers.addLocation'));
      await context.phone.waitForText(context.t('pickers.addressHint'));
    },
  },
];
