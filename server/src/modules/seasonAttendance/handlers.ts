import type { seasonAttendanceRoutes } from '@stickside/contract';

import { prepareCsvDownload } from '../../http/prepareCsvDownload';
import type { RouteHandlers } from '../../http/routeHandlers';
import { createAttendanceExportLink, exportAttendanceByLink } from './exportLinks';
import { getSeasonAttendance } from './seasonAttendance';

export const seasonAttendanceHandlers: RouteHandlers<typeof seasonAttendanceRoutes> = {
  getSeasonAttendance: (context, { params, query }) =>
    getSeasonAttendance(context, params.id, query.itemType),
  createAttendanceExportLink: (context, { params, body }) =>
    createAttendanceExportLink(context, params.id, body),
  downloadAttendanceExport: async (context, { query, reply }) =>
    prepareCsvDownload(reply, await exportAttendanceByLink(context, query)),
};
