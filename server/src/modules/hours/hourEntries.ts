import { randomUUID } from 'node:crypto';

import type { HourEntry } from '@stickside/contract';

import type { MemberContext, RouteContext } from '../../http/context';
import { assertAllowed, HttpError, requireFound } from '../../http/HttpError';
import { lockContract } from './contractQueries';
import { saveWithinDayLimits } from './dayLimits';
import { canLogHours } from './permissions';

function findHourEntry({ db, caller }: MemberContext, id: string): Promise<HourEntry | undefined> {
  return db
    .selectFrom('hourEntries')
    .selectAll()
    .where(eb => eb.and({ clubId: caller.club.id, id }))
    .executeTakeFirst();
}

async function authorizeHourChange(context: MemberContext, contractId: string): Promise<void> {
  const contract = await lockContract(context, contractId);
  assertAllowed(canLogHours(context.caller, contract), `change hours of contract ${contractId}`);
}

async function getOwnHourEntry(context: MemberContext, id: string): Promise<HourEntry> {
  const entry = requireFound(await findHourEntry(context, id), `hour entry ${id}`);
  await authorizeHourChange(context, entry.contractId);
  return entry;
}

export function createHourEntry(
  requestContext: RouteContext<'createHourEntry'>,
): Promise<HourEntry> {
  const { caller, params, body } = requestContext;
  const id = body.id ?? randomUUID();
  return saveWithinDayLimits(requestContext, async context => {
    await authorizeHourChange(context, params.id);
    await context.db
      .insertInto('hourEntries')
      .values({ ...body, id, clubId: caller.club.id, contractId: params.id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const entry = await findHourEntry(context, id);
    if (entry?.contractId !== params.id) {
      throw new HttpError('conflict', `id ${id} belongs to another hour entry`);
    }
    return entry;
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
