import type { EventDetail } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { requireFound } from '../../errors';
import { buildActivityDetail } from '../activities/responses/buildActivityDetail';
import { getDetailRecord, type DetailRecord } from '../activities/responses/responseQueries';

export function buildEventDetail(context: CallerContext, event: DetailRecord): EventDetail {
  return {
    ...buildActivityDetail(context, event),
    teamId: requireFound(event.teamId, `The team of event ${event.id}`),
    title: requireFound(event.title, `The title of event ${event.id}`),
    description: event.description,
    invitesParents: event.invitesParents,
  };
}

export async function getEventDetail(context: CallerContext, id: string): Promise<EventDetail> {
  return buildEventDetail(context, await getDetailRecord(context, { itemType: 'event', id }));
}
