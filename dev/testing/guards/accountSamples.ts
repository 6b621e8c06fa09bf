import type {
  accountRoutes,
  authRoutes,
  healthRoutes,
  notificationRoutes,
} from '@stickside/contract';

import { createEmailAddress } from '../factories/members';
import type { SampleClub, Samples } from './createSampleClub';

type AccountRoutes = typeof accountRoutes &
  typeof authRoutes &
  typeof healthRoutes &
  typeof notificationRoutes;

export function buildAccountSamples({ ids, fileIds, members }: SampleClub): Samples<AccountRoutes> {
  const email = members.player.email ?? '';
  const newAddress = { email: createEmailAddress() };
  const club = { clubId: ids.club };
  return {
    getHealth: {},
    requestCode: { body: { email } },
    async verifyCode({ request, mailer }) {
      await request('requestCode', { body: { email } });
      return { body: { email, code: mailer.getLatestCode(email), memberId: members.player.id } };
    },
    signOut: {},

    getMe: {},
    updateMe: { body: { photoFileId: fileIds.memberPhoto } },
    requestEmailChange: { body: newAddress },
    async confirmEmailChange({ request, mailer }) {
      await request('requestEmailChange', { as: members.player, body: newAddress });
      return { body: { ...newAddress, code: mailer.getLatestCode(newAddress.email) } };
    },
    deleteMe: {},
    getAccountDeletionPage: {},

    registerDevice: { query: club, body: { ...club, platform: 'ios', token: ids.unused } },
    getPushConfig: {},
    getNotificationSettings: {},
    updateNotificationSettings: { body: { news: false } },
  };
}
