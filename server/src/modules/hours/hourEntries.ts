import type { HourEntry } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, requireFound } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { lockContract } from './contractQueries';
import { saveWithinDayLimits } from './dayLimits';
import { canLogHours } from './permissions';

async function getHourEntry({ db, caller }: MemberContext, id: string): Promise<HourEntry> {
  const entry = await db
    .selectFrom('hourEntries')
    .selectAll()
    .where(eb => eb.and({ clubId: caller.club.id, id }))
    .executeTakeFirst();
  return requireFound(entry, `hour entry ${id}`);
}

async function authorizeHourChange(context: MemberContext, contractId: string): Promise<void> {
  const contract = await lockContract(context, contractId);
  assertAllowed(canLogHours(context.caller, contract), `change hours of contract ${contractId}`);
}

async function getOwnHourEntry(context: MemberContext, id: string): Promise<HourEntry> {
  const entry = await getHourEntry(context, id);
  await authorizeHourChange(context, entry.contractId);
  return entry;
}

export function createHourEntry(
  requestContext: RouteContext<'createHourEntry'>,
): Promise<HourEntry> {
  const { caller, params, body } = requestContext;
  const values = { ...body, clubId: caller.club.id, contractId: params.id };
  return saveWithinDayLimits(requestContext, async context => {
    await authorizeHourChange(context, params.id);
    const { id } = await insertIdempotently(context.db, 'hourEntries', values, ['contractId']);
    return getHourEntry(context, id);
  });
}

export function updateHourEntry(
  requestContext: RouteContext<'updateHourEntry'>,
): Promise<HourEntry> {
  const { params, body } = requestContext;
  return saveWithinDayLimits(requestContext, async context => {
    const entry = { ...(await getOwnHourEntry(context, params.id)), ...body };
    await context.db
      .updateTable('hourEntries')
      .set({ date: entry.date, hours: entry.hours, note: entry.note })
      .where('id', '=', entry.id)
      .execute();
    return entry;
  });
}

export async function deleteHourEntry(context: RouteContext<'deleteHourEntry'>): Promise<void> {
  const entry = await getOwnHourEntry(context, context.params.id);
  await context.db.deleteFrom('hourEntries').where('id', '=', entry.id).execute();
}
