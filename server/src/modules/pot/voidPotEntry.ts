import type { PotEntry } from '@stickside/contract';

import { ApplicationError, assertAllowed, requireFound } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { getVoidDeadline, hasVoidRight } from './permissions';
import { buildPotEntry, findPotEntry } from './potEntries';

export async function voidPotEntry(context: RouteContext<'voidPotEntry'>): Promise<PotEntry> {
  const { db, caller, now, params } = context;
  const row = requireFound(await findPotEntry(context, params.id), `pot entry ${params.id}`);
  assertAllowed(hasVoidRight(caller, row), `void pot entry ${row.id}`);
  const voidDeadline = getVoidDeadline(row);
  if (!row.voided && now > voidDeadline) {
    throw new ApplicationError(
      'voidPeriodEnded',
      `pot entry ${row.id} could be voided until ${voidDeadline.toISOString()}`,
    );
  }
  await db.updateTable('potEntries').set({ voided: true }).where('id', '=', row.id).execute();
  return buildPotEntry(context, { ...row, voided: true });
}
