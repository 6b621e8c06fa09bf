import { isClubEvent, type EventDetail } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { ApplicationError, requireFound } from '../../errors';
import { buildActivityDetail } from '../activities/responses/buildActivityDetail';
import { getDetailRecord, type DetailRecord } from '../activities/responses/responseQueries';
import { buildTaskFields } from '../tasks/buildTask';

export function buildEventDetail(context: CallerContext, event: DetailRecord): EventDetail {
  return {
    ...buildActivityDetail(context, event),
    teamId: event.teamId,
    title: requireFound(event.title, `The title of event ${event.id}`),
    question: event.question ?? undefined,
    description: event.description,
    invitesParents: event.invitesParents,
    ...buildTaskFields(context, event, event.sides[0]),
  };
}

export async function getEventDetail(context: CallerContext, id: string): Promise<EventDetail> {
  const event = await getDetailRecord(context, { itemType: 'event', id });
  if (context.caller.memberId === null && !isClubEvent(event)) {
    throw new ApplicationError('unauthenticated', `team event ${id} requires a session token`);
  }
  return buildEventDetail(context, event);
}
