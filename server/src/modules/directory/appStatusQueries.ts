import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { AppStatus } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import type { DB } from '../../db/tables';

/** The minimum time between two invitations of one member, and between two mails to one address. */
export const invitationIntervalMs = 7 * 24 * 60 * 60_000;

/** Holds when member `memberId` or one of their parents has ever signed in. */
export function isOnApp(memberId: Expression<string>): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  return eb.exists(
    eb
      .selectFrom('memberContacts')
      .select('contactId')
      .where('memberContacts.memberId', '=', memberId)
      .where('memberContacts.hasSignedIn', 'is', true),
  );
}

/** Holds when the current row of `memberContacts` has an address without a recent invitation. */
export function isInvitableContact(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'memberContacts'>();
  const cutoff = new Date(now.getTime() - invitationIntervalMs);
  return eb('email', 'is not', null).and(eb('invitedAt', 'is', null).or('invitedAt', '<=', cutoff));
}

/** Selects one row for each active member of the club. */
export function selectAppStatuses({ db, club, now }: ClubContext) {
  return db
    .selectFrom('memberContacts')
    .select(eb => {
      const hasSignedIn = eb.fn.agg<boolean>('bool_or', ['hasSignedIn']);
      const hasInvitableContact = eb.fn.agg<boolean>('bool_or', [isInvitableContact(now)]);
      return [
        'memberId',
        hasSignedIn.as('isOnApp'),
        eb.fn.agg<boolean>('bool_or', [eb('email', 'is not', null)]).as('hasEmail'),
        eb
          .and([eb.not(hasSignedIn), hasInvitableContact])
          .$castTo<boolean>()
          .as('canInvite'),
        eb.fn.max('invitedAt').as('invitedAt'),
      ];
    })
    .where('clubId', '=', club.id)
    .groupBy('memberId');
}

/** Returns the status of each active member among `memberIds`, by id. */
export async function getAppStatuses(
  context: ClubContext,
  memberIds: string[],
): Promise<Map<string, AppStatus>> {
  const rows = await selectAppStatuses(context)
    .where('memberId', '=', matchAnyId(memberIds))
    .execute();
  return new Map(
    rows.map(({ memberId, invitedAt, ...flags }) => [
      memberId,
      { ...flags, invitedAt: flags.isOnApp ? undefined : invitedAt?.toISOString() },
    ]),
  );
}
