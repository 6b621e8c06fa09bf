import { absencePeriodRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { createPeriods, deletePeriod, listFamilyPeriods, updatePeriods } from './absencePeriods';

export const absenceHandlers: RouteHandlers<typeof absencePeriodRoutes> = {
  listAbsencePeriods: async context => ({ items: await listFamilyPeriods(context) }),
  createAbsencePeriods: (context, { body, query }) =>
    runInTransaction(context, transaction => createPeriods(transaction, body), query),
  updateAbsencePeriods: (context, { body: { ids, ...changes }, query }) =>
    runInTransaction(context, transaction => updatePeriods(transaction, ids, changes), query),
  deleteAbsencePeriod: (context, { params }) =>
    runInTransaction(context, transaction => deletePeriod(transaction, params.id)),
};
