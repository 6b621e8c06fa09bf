import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';

async function submitEmail({ phone, t }: SceneContext, email: string): Promise<void> {
  await phone.press(t('common.signIn'));
  await phone.enterText(t('common.email'), email);
  await phone.press(t('emailCode.sendCode'));
}

export const scenes: Scene[] = [
  { name: 'welcome', open: ({ phone, t }) => phone.waitForText(t('welcome.tagline')) },
  {
    name: 'sign-in-email',
    async open(context) {
      await submitEmail(context, 'sanne@example');
      await context.phone.waitForText(context.t('validation.invalidEmail'));
    },
  },
  {
    name: 'sign-in-code',
    async open(context) {
      await submitEmail(context, demoLogins.parent.email);
      await context.phone.enterText(context.t('emailCode.code'), '418');
    },
  },
];
