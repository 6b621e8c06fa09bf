import type { hoursRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { prepareCsvDownload } from '../../http/prepareCsvDownload';
import type { RouteHandlers } from '../../http/routeHandlers';
import { createContract, deleteContract, updateContract } from './contractChanges';
import { getContractDetail } from './contractDetail';
import { listContracts } from './contractQueries';
import { exportHours, resolveExportOptions } from './exportHours';
import { createHoursExportLink, exportHoursByLink } from './exportLinks';
import { createHourEntry, deleteHourEntry, updateHourEntry } from './hourEntries';

export const hoursHandlers: RouteHandlers<typeof hoursRoutes> = {
  listContracts: async (context, { query }) => ({
    items: await listContracts(context, query.scope),
  }),
  getContract: (context, { params, query }) => getContractDetail(context, params.id, query.cursor),
  createContract: (context, { body }) => createContract(context, body),
  updateContract: (context, { params, body }) =>
    runInTransaction(context, transaction => updateContract(transaction, params.id, body)),
  deleteContract: (context, { params }) =>
    runInTransaction(context, transaction => deleteContract(transaction, params.id)),
  createHourEntry: (context, { params, body }) =>
    runInTransaction(context, transaction => createHourEntry(transaction, params.id, body)),
  updateHourEntry: (context, { params, body }) =>
    runInTransaction(context, transaction => updateHourEntry(transaction, params.id, body)),
  deleteHourEntry: (context, { params }) => deleteHourEntry(context, params.id),
  createHoursExportLink: (context, { body }) => createHoursExportLink(context, body),
  downloadHoursExport: async (context, { query, reply }) =>
    prepareCsvDownload(reply, await exportHoursByLink(context, query)),

  async exportHours(context, { query, reply }) {
    const options = await resolveExportOptions(context, query);
    return prepareCsvDownload(reply, await exportHours(context.db, context.club.id, options));
  },
};
