import type { importRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { getEditablePoule } from '../poules/permissions';

export const importHandlers: RouteHandlers<typeof importRoutes> = {
  importMembers: (context, { file, fields, query }, { importPool }) =>
    importPool.runImport(context, { kind: 'members', file, ...fields, ...query }),

  importMatches: (context, { file, fields, query }, { importPool }) =>
    importPool.runImport(context, { kind: 'matches', file, ...fields, ...query }),

  async importPoule(context, { params: { id: pouleId }, file, fields, query }, { importPool }) {
    await getEditablePoule(context, pouleId);
    return importPool.runImport(context, { kind: 'poule', pouleId, file, ...fields, ...query });
  },
};
