import { teamRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { deleteTeam } from './deleteTeam';
import { listTeams } from './listTeams';
import { createTeam, updateTeam } from './saveTeam';
import { getTeamSchedule, listTeamResults } from './teamActivities';
import { getTeamDetail, getTeamPage } from './teamDetail';
import { addTeamRole, listTeamMembers, removeTeamRole } from './teamRoles';
import { updatePlayers } from './updatePlayers';
import { updateTeamSettings } from './updateTeamSettings';

export const teamHandlers: RouteHandlers<typeof teamRoutes> = {
  listTeams: async (context, { query }) => ({ items: await listTeams(context, query) }),
  getTeam: (context, { params }) => getTeamDetail(context, params.id),
  getTeamSchedule: (context, { params }) => getTeamSchedule(context, params.id),
  getTeamResults: (context, { params }) => getTeamPage(context, params.id, listTeamResults),
  getTeamPlayers: (context, { params }) => getTeamPage(context, params.id, listTeamMembers),
  updateTeamPlayers: (context, { params, body }) =>
    runInTransaction(context, transaction => updatePlayers(transaction, params.id, body.players)),
  createTeam: (context, { body }) =>
    runInTransaction(context, transaction => createTeam(transaction, body)),
  updateTeam: (context, { params, body }) =>
    runInTransaction(context, transaction => updateTeam(transaction, params.id, body)),
  updateTeamSettings: (context, { params, body }) => updateTeamSettings(context, params.id, body),
  deleteTeam: (context, { params }) =>
    runInTransaction(context, transaction => deleteTeam(transaction, params.id)),
  addTeamRole: (context, { params, body }) =>
    runInTransaction(context, transaction =>
      addTeamRole(transaction, { ...body, teamId: params.id }),
    ),
  removeTeamRole: (context, { params: { id, memberId, role } }) =>
    runInTransaction(context, transaction =>
      removeTeamRole(transaction, { teamId: id, memberId, role }),
    ),
};
