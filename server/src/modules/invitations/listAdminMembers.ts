import {
  groupBy,
  type AdminMemberOptions,
  type MemberCounts,
  type RouteOutput,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import { getAppStatuses, selectAppStatuses } from '../directory/appStatusQueries';
import { listMembers } from '../members/listMembers';

/** The column of `selectAppStatuses` that is false for the members of each filter. */
const filterColumns = { notOnApp: 'isOnApp', noEmail: 'hasEmail' } as const;

function selectFromStatuses(context: ClubContext) {
  return context.db.selectFrom(selectAppStatuses(context).as('statuses'));
}

function countMembers(context: ClubContext): Promise<MemberCounts> {
  return selectFromStatuses(context)
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(filterColumns.notOnApp, 'is', false).as('notOnApp'),
      fn.countAll<number>().filterWhere(filterColumns.noEmail, 'is', false).as('noEmail'),
      fn.countAll<number>().filterWhere('canInvite', 'is', true).as('invitable'),
    ])
    .executeTakeFirstOrThrow();
}

function listChildren({ db }: ClubContext, parentIds: string[]) {
  return db
    .selectFrom('parentLinks')
    .innerJoin('members', 'members.id', 'parentLinks.childId')
    .select(['parentId', 'name'])
    .where('parentId', '=', matchAnyId(parentIds))
    .orderBy('searchName')
    .execute();
}

export async function listAdminMembers(
  context: MemberContext,
  { filter = 'all', ...options }: AdminMemberOptions,
): Promise<Omit<RouteOutput<'listAdminMembers'>, 'hasStoreLink'>> {
  const candidateIds =
    filter === 'all'
      ? undefined
      : selectFromStatuses(context).select('memberId').where(filterColumns[filter], 'is', false);
  const page = await listMembers(context, { ...options, includeDeactivated: true, candidateIds });
  const memberIds = page.items.map(({ id }) => id);
  const statuses = await getAppStatuses(context, memberIds);
  const childrenByParent = groupBy(await listChildren(context, memberIds), row => row.parentId);
  return {
    ...page,
    items: page.items.map(member => ({
      ...member,
      childNames: childrenByParent.get(member.id)?.map(({ name }) => name) ?? [],
      appStatus: statuses.get(member.id),
    })),
    counts: await countMembers(context),
  };
}
