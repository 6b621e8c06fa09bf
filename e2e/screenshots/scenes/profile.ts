import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

const user = demoLogins.parent.name;

async function openProfile({ phone, t }: SceneContext, name = user): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.getText(name).click();
  await phone.waitForText(t('profile.hideContact'));
}

export const scenes: Scene[] = [
  { name: 'profile-parent', user, open: openProfile },
  {
    name: 'profile-children',
    user,
    async open(context) {
      await openProfile(context);
      await context.phone.getControl(context.t('profile.deleteAccount')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'profile-child-contact',
    user,
    async open(context) {
      const { phone, t } = context;
      await openProfile(context);
      await phone.press(t('profile.childContact', { name: 'Fleur' }));
      await phone.waitForText(t('profile.childHiddenHint'));
    },
  },
  {
    name: 'profile-child-unhide',
    user,
    async open(context) {
      const { phone, t } = context;
      await openProfile(context);
      await phone.press(t('profile.hideChildContact', { name: 'Fleur' }), 'switch');
      await phone.waitForText(t('profile.showChildContact'));
    },
  },
  {
    name: 'profile-child-parents',
    user,
    async open(context) {
      await openProfile(context);
      await context.phone.getText('Fleur Visser').click();
      await context.phone.waitForText(context.t('profile.parents'));
    },
  },
  {
    name: 'profile-sessions',
    user,
    async open(context) {
      const { phone, t } = context;
      await openProfile(context);
      await phone.getText(t('profile.sessions.title')).click();
      await phone.waitForText(t('profile.sessions.current'));
    },
  },
  {
    name: 'profile-email-shared',
    user: demoLogins.sharedAddress.name,
    async open(context) {
      const { phone, t } = context;
      await openProfile(context, demoLogins.sharedAddress.name);
      await phone.getText(t('common.email')).click();
      await phone.waitForText(t('profile.moveChildren', { names: 'Yara' }));
    },
  },
  {
    name: 'profile-email-code',
    user,
    async open(context) {
      const { phone, t } = context;
      await phone.page.route('**/me/email/request-code', route => route.fulfill({ status: 204 }));
      await openProfile(context);
      await phone.getText(t('common.email')).click();
      await phone.enterText(t('profile.newEmail'), 'sanne.visser@example.org');
      await phone.press(t('emailCode.sendCode'));
      await phone.enterText(t('emailCode.code'), '418');
    },
  },
];
