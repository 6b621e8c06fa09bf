import { demoLogins } from '@dev/demoLogins';
import { createClub } from '@dev/testing/factories/clubs';
import { createEmailAddress, createMember } from '@dev/testing/factories/members';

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
  {
    name: 'sign-in-member',
    async open(context) {
      const { phone, server, t } = context;
      const email = createEmailAddress();
      const club = await createClub(server, { name: 'MHC Zwaluwen' });
      for (const name of ['Emre Öztürk', 'Yara Öztürk']) await createMember(club, { name, email });
      await submitEmail(context, email);
      await phone.waitForText(t('signIn.codeTitle'));
      await phone.enterText(t('emailCode.code'), server.mailer.getLatestCode(email));
      await phone.waitForText(t('signIn.memberTitle'));
    },
  },
];
