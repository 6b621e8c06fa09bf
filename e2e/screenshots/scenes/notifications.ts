import { demoLogins } from '@dev/demoLogins';
import type { PushPermission } from '@domain/services/PushService';

import type { Scene, SceneContext } from '../Scene';

const user = demoLogins.parent.name;

/** Changes the permission as the system settings do: the app reads it in the foreground. */
async function setPermission(
  { phone, t }: SceneContext,
  permission: PushPermission,
): Promise<void> {
  await phone.openTab(t('common.tabs.Home'));
  await phone.page.evaluate(value => {
    window.previewServices.push.permission = value;
    window.previewServices.appLifecycle.foregroundChanged.emit(true);
  }, permission);
}

async function openSettings({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.notifications'));
  await phone.waitForText(t('notifications.kinds.news'));
}

export const scenes: Scene[] = [
  {
    name: 'notifications-inbox',
    user,
    async open({ phone, t }) {
      await phone.press(new RegExp(`^${t('notifications.title')}, `));
      await phone.waitForText(t('common.yesterday'));
    },
  },
  {
    name: 'notifications-permission',
    user,
    async open(context) {
      await setPermission(context, 'undetermined');
      await context.phone.waitForText(context.t('notifications.rationaleTitle'));
    },
  },
  { name: 'notifications-settings', user, open: openSettings },
  {
    name: 'notifications-denied',
    user: 'guest',
    async open(context) {
      await setPermission(context, 'denied');
      await openSettings(context);
    },
  },
];
