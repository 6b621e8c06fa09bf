import type {
  accountRoutes,
  authRoutes,
  calendarFeedRoutes,
  errorReportRoutes,
  healthRoutes,
  notificationRoutes,
} from '@stickside/contract';

import { errorReportFixture } from '../../fakeServer/fixtures/errorReports';
import { addSession, createEmailAddress } from '../factories/members';
import type { SampleClub, Samples } from './createSampleClub';

type AccountRoutes = typeof accountRoutes &
  typeof authRoutes &
  typeof calendarFeedRoutes &
  typeof errorReportRoutes &
  typeof healthRoutes &
  typeof notificationRoutes;

export function buildAccountSamples({ ids, fileIds, members }: SampleClub): Samples<AccountRoutes> {
  const email = members.player.email ?? '';
  const emailChangeBody = { email: createEmailAddress() };
  const club = { clubId: ids.club };
  return {
    getHealth: {},
    createErrorReport: { body: errorReportFixture },
    requestCode: { body: { email } },
    async verifyCode({ request, mailer }) {
      await request('requestCode', { body: { email } });
      return { body: { email, code: mailer.getLatestCode(email), memberId: members.player.id } };
    },
    signOut: {},

    getMe: {},
    updateMe: { body: { photoFileId: fileIds.memberPhoto } },
    requestEmailChange: { body: emailChangeBody },
    async confirmEmailChange({ request, mailer }) {
      await request('requestEmailChange', { as: members.player, body: emailChangeBody });
      return { body: { ...emailChangeBody, code: mailer.getLatestCode(emailChangeBody.email) } };
    },
    listSessions: {},
    async revokeSession({ db }) {
      // `player.club.db` is the committed transaction that created the sample club.
      const { player } = members;
      const { id } = await addSession({ ...player, club: { ...player.club, db } });
      return { params: { id } };
    },
    deleteMe: {},
    getAccountDeletionPage: {},
    getPrivacyPage: {},

    getCalendarFeed: {},
    createCalendarFeed: {},
    revokeCalendarFeed: {},
    async downloadCalendarFeed({ request, url }) {
      const { body } = await request('createCalendarFeed', { as: members.player });
      return { query: { token: new URL(body.url, url).searchParams.get('token') ?? '' } };
    },

    registerDevice: {
      query: club,
      body: { ...club, platform: 'ios', token: ids.unused, favouriteTeamIds: [ids.team] },
    },
    getPushConfig: {},
    listNotifications: { query: { language: 'en' } },
    markNotificationsRead: { body: { ids: [ids.unused], data: { type: 'news', id: ids.unused } } },
    getNotificationSettings: {},
    updateNotificationSettings: { body: { news: false } },
  };
}
