import type { hoursRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { createContract, deleteContract, updateContract } from './contractChanges';
import { getContract, loadContracts } from './contractQueries';
import { loadContractWeeks } from './contractWeeks';
import { exportHours, resolveExportOptions } from './exportHours';
import { createHoursExportLink, downloadHoursExport } from './exportLinks';
import { createHourEntry, deleteHourEntry, updateHourEntry } from './hourEntries';
import { canReadContract } from './permissions';

export const hoursHandlers: RouteHandlers<typeof hoursRoutes> = {
  createContract,
  updateContract: context => runInTransaction(context, updateContract),
  deleteContract: context => runInTransaction(context, deleteContract),
  createHourEntry,
  updateHourEntry,
  deleteHourEntry,
  createHoursExportLink,
  downloadHoursExport,

  async listContracts(context) {
    const { isAdmin, memberId } = context.caller;
    const { scope = isAdmin ? 'club' : 'own' } = context.query;
    assertAllowed(scope === 'own' || isAdmin, "list the club's contracts");
    return { items: await loadContracts(context, scope === 'own' ? { memberId } : {}) };
  },

  async getContract(context) {
    const contract = await getContract(context, context.params.id);
    assertAllowed(canReadContract(context.caller, contract), `read contract ${contract.id}`);
    const page = await loadContractWeeks(context, contract.id, context.query.cursor);
    return { ...contract, ...page };
  },

  async exportHours(context) {
    const options = await resolveExportOptions(context, context.query);
    return exportHours(context, context.caller.club.id, options);
  },
};
