import moment from 'moment-timezone';

import { agendaDayCount, type homeRoutes } from '@stickside/contract';

import { getPersonalTeamIds } from '../../access/caller';
import type { RouteContext, RouteHandlers } from '../../http/legacyContext';
import { buildAgendaItem } from '../activities/buildAgendaItem';
import { canReadActivity } from '../activities/permissions';
import { loadRosters } from '../attendance/rosters';
import { getCurrentMember } from '../directory/currentMember';
import { findUnknownTeamIds, selectAgendaActivities } from './homeQueries';

function getAgendaRange({ caller, now, query }: RouteContext<'getHome'>): [from: Date, to: Date] {
  const { timeZone } = caller.club;
  const from = query.from
    ? moment.tz(Date.parse(query.from), timeZone)
    : moment.tz(now, timeZone).startOf('day');
  const to = from.clone().add(agendaDayCount + 1, 'days');
  return [from.toDate(), to.toDate()];
}

export const homeHandlers: RouteHandlers<typeof homeRoutes> = {
  async getHome(context) {
    const { db, caller, query } = context;
    const { club, memberId, family } = caller;
    const favouriteTeamIds = query.teamIds ?? [];
    const personalTeamIds = getPersonalTeamIds(caller);
    const [activities, rosters, member, unknownTeamIds] = await Promise.all([
      selectAgendaActivities(
        db,
        club.id,
        ...getAgendaRange(context),
        personalTeamIds,
        [...personalTeamIds, ...favouriteTeamIds],
        family.map(({ id }) => id),
      ),
      loadRosters(db, personalTeamIds),
      memberId === null ? null : getCurrentMember(context, memberId),
      findUnknownTeamIds(db, club.id, favouriteTeamIds),
    ]);
    const items = activities
      .filter(activity => canReadActivity(caller, activity))
      .map(activity => buildAgendaItem(context, activity, rosters));
    return { items, club, member, unknownTeamIds };
  },
};
