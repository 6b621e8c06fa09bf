import type { RouteInput, SavedAttendance } from '@stickside/contract';

import type { TestActivity } from './factories/activities';
import type { TestMember } from './factories/members';
import type { TestResponse, TestServer } from './TestServer';

type AnswerOptions = Partial<RouteInput<'setAttendance'>['body']> & { as?: TestMember };

/** Sends `PUT /attendance` for `member`. `as` defaults to `member`, and `state` to `present`. */
export function sendAnswer(
  server: Pick<TestServer, 'request'>,
  activity: Pick<TestActivity, 'id' | 'type'>,
  member: TestMember,
  { as = member, ...body }: AnswerOptions = {},
): Promise<TestResponse<SavedAttendance>> {
  return server.request('setAttendance', {
    as,
    body: {
      itemType: activity.type,
      itemId: activity.id,
      memberId: member.id,
      state: 'present',
      ...body,
    },
  });
}
