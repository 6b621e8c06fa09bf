import type { PotEntry } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { ApplicationError, assertAllowed, requireFound } from '../../errors';
import { getVoidDeadline, hasVoidRight } from './permissions';
import { buildPotEntry, findPotEntry, voidEntries } from './potEntries';

export async function voidPotEntry(context: MemberContext, entryId: string): Promise<PotEntry> {
  const { caller, now } = context;
  const row = requireFound(await findPotEntry(context, entryId), `pot entry ${entryId}`);
  assertAllowed(hasVoidRight(caller, row), `void pot entry ${row.id}`);
  const voidDeadline = getVoidDeadline(row);
  if (!row.voided && now > voidDeadline) {
    throw new ApplicationError(
      'voidPeriodEnded',
      `pot entry ${row.id} could be voided until ${voidDeadline.toISOString()}`,
    );
  }
  await voidEntries(context, { id: row.id });
  const voidedRow = requireFound(await findPotEntry(context, entryId), `pot entry ${entryId}`);
  return buildPotEntry(context, voidedRow);
}
