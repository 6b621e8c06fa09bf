import { isInTeamAudience, type attendanceRoutes } from '@stickside/contract';

import { assertAllowed } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { getActivity } from '../activities/activityQueries';
import { selectSide } from '../activities/selectSide';
import { listParticipants } from './participants';
import { countAttendance } from './participations';
import { loadRosters } from './rosters';
import { setAttendance } from './setAttendance';

export const attendanceHandlers: RouteHandlers<typeof attendanceRoutes> = {
  async getAttendance(context) {
    const { db, caller, query } = context;
    const activity = await getActivity(context, query.itemType, query.itemId);
    const teamId = selectSide(caller, activity, query.teamId)?.teamId;
    assertAllowed(
      teamId !== undefined && isInTeamAudience(caller, teamId),
      `read the attendance of ${query.itemType} ${query.itemId}`,
    );
    const items = await listParticipants(
      context,
      activity,
      teamId,
      await loadRosters(db, [teamId]),
    );
    const isCancelled = activity.status === 'cancelled';
    return { items, attendanceCounts: isCancelled ? undefined : countAttendance(items) };
  },

  setAttendance,
};
