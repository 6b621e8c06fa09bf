import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';
import { rewriteResponse } from '../sceneSteps';

const { parent, player, admin } = demoLogins;

async function openConversations({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(new RegExp(`^${t('more.messages')}`));
  await phone.waitForText(t('messages.rules.title'));
}

async function openConversation(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  // Keeps the demo club's unread counts.
  await phone.page.route('**/messages/*/read', route => route.fulfill({ status: 204 }));
  await openConversations(context);
  await phone.press(/MO14-1/);
  await phone.getControl(t('messages.send')).waitFor();
}

async function openMessageMenu(context: SceneContext): Promise<void> {
  await openConversation(context);
  await context.phone.longPress(/Emre Öztürk/, 'group');
}

export const scenes: Scene[] = [
  { name: 'messages-list', user: parent.name, open: openConversations },
  {
    name: 'messages-conversation',
    user: parent.name,
    async open(context) {
      await openConversation(context);
      await context.phone.enterText(context.t('messages.composer'), 'Yes, two kinds!');
    },
  },
  {
    name: 'messages-empty',
    user: parent.name,
    async open(context) {
      await openConversations(context);
      await context.phone.press(/JO10-2/);
      await context.phone.waitForText(context.t('messages.noMessagesHint'));
    },
  },
  {
    name: 'messages-rules',
    user: parent.name,
    async open(context) {
      const { phone, t } = context;
      await openConversation(context);
      await phone.enterText(t('messages.composer'), 'Yes, two kinds!');
      await phone.press(t('messages.send'));
      await phone.waitForText(t('messages.rules.accept'));
    },
  },
  { name: 'messages-menu', user: parent.name, open: openMessageMenu },
  {
    name: 'messages-report',
    user: parent.name,
    async open(context) {
      await openMessageMenu(context);
      await context.phone.press(context.t('messages.report'));
      await context.phone.waitForText(context.t('messages.reportHint'));
    },
  },
  {
    name: 'messages-blocked',
    user: parent.name,
    async open(context) {
      const { phone, demo, t } = context;
      await rewriteResponse(phone, 'listBlockedMembers', () => ({
        items: [{ id: demo.getId(player.name), name: player.name, photoUrl: null }],
      }));
      await openConversations(context);
      await phone.press(t('messages.blockedMembers'));
      await phone.waitForText(t('messages.unblock'));
    },
  },
  {
    name: 'messages-admin',
    user: admin.name,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.More'));
      await phone.press(t('more.admin'));
      await phone.press(new RegExp(`^${t('admin.menu.reportedMessages')}`));
      await phone.waitForText(t('messages.reports.keep'));
    },
  },
];
