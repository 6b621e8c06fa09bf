import type { PotEntry } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { ApplicationError, assertAllowed, requireFound } from '../../errors';
import { getVoidDeadline, hasVoidRight } from './permissions';
import { buildPotEntry, findPotEntry } from './potEntries';

export async function voidPotEntry(context: MemberContext, entryId: string): Promise<PotEntry> {
  const { db, caller, now } = context;
  const row = requireFound(await findPotEntry(context, entryId), `pot entry ${entryId}`);
  assertAllowed(hasVoidRight(caller, row), `void pot entry ${row.id}`);
  const voidDeadline = getVoidDeadline(row);
  if (!row.voided && now > voidDeadline) {
    throw new ApplicationError(
      'voidPeriodEnded',
      `pot entry ${row.id} could be voided until ${voidDeadline.toISOString()}`,
    );
  }
  await db
    .updateTable('potEntries')
    .set({ voided: true, voidedById: caller.memberId })
    .where(eb => eb.and({ id: row.id, voided: false }))
    .execute();
  const voidedRow = requireFound(await findPotEntry(context, entryId), `pot entry ${entryId}`);
  return buildPotEntry(context, voidedRow);
}
