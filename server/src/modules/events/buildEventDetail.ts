import type { EventDetail } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { buildActivityDetail } from '../activities/buildActivityDetail';

const selectEventFields = definePreparedQuery<
  [id: string],
  Pick<EventDetail, 'teamId' | 'title' | 'description'>
>(
  'selectEventFields',
  'select team_id as "teamId", title, description from activities where id = $1',
);

export async function buildEventDetail(
  context: MemberContext,
  event: ActivityRecord,
): Promise<EventDetail> {
  const detail = await buildActivityDetail(context, event);
  const [fields] = await selectEventFields(context.db, event.id);
  return {
    ...detail,
    ...requireFound(fields, `event ${event.id}`),
    invitesParents: event.invitesParents,
  };
}
