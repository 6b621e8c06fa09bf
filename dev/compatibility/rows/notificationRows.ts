import { sendAutomaticReminders } from '@server/modules/reminders/sendAutomaticReminders';

import { createMatch } from '../../testing/factories/activities';
import { createTeam } from '../../testing/factories/clubs';
import { addSession } from '../../testing/factories/members';
import type { FeatureClub } from './FeatureClub';

/** The parent's second device follows a team, whose result stays in the queue. */
async function insertFollowedResult({ request, team, parent }: FeatureClub): Promise<void> {
  const favouriteTeam = await createTeam(team.club, { name: 'Dames 1', category: 'Seniors' });
  await request('registerDevice', {
    as: await addSession(parent, 'iPad'),
    body: {
      platform: 'ios',
      token: 'follower-device',
      language: 'nl',
      favouriteTeamIds: [favouriteTeam.id],
    },
  });
  const { id } = await createMatch(favouriteTeam, {
    startsAt: '2027-03-10T14:00:00Z',
    opponent: 'Kievit D1',
  });
  await request('updateMatch', { params: { id }, body: { scoreHome: 3, scoreAway: 1 } });
}

/** Only the notifications that this function causes are unread. */
export async function insertNotificationRows(club: FeatureClub): Promise<void> {
  const { server, request, parent } = club;
  await request('markNotificationsRead', { as: parent });
  await insertFollowedResult(club);
  await sendAutomaticReminders({ db: server.db, now: server.clock.now() });
}
