import type { teamRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { deleteTeam } from './deleteTeam';
import { listTeamMembers } from './listTeamMembers';
import { listTeams } from './listTeams';
import { createTeam, updateTeam } from './saveTeam';
import { getTeamResults, getTeamSchedule } from './teamActivities';
import { getTeamDetail } from './teamDetail';
import { addTeamRole, removeTeamRole } from './teamRoles';

export const teamHandlers: RouteHandlers<typeof teamRoutes> = {
  listTeams: async context => ({ items: await listTeams(context) }),
  getTeam: context => getTeamDetail(context, context.params.id),
  getTeamSchedule: context => getTeamSchedule(context, context.params.id),
  getTeamResults: context => getTeamResults(context, context.params.id),
  async getTeamPlayers(context) {
    const [team, items] = await Promise.all([
      getTeamDetail(context, context.params.id),
      listTeamMembers(context, context.params.id),
    ]);
    return { team, items };
  },
  createTeam,
  updateTeam: context => runInTransaction(context, updateTeam),
  deleteTeam: context => runInTransaction(context, deleteTeam),
  addTeamRole: context => runInTransaction(context, addTeamRole),
  removeTeamRole: context => runInTransaction(context, removeTeamRole),
};
