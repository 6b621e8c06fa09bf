import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { CurrentMember } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { SigningContext } from '../../access/urlSignatures';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import type { Database } from '../../db/database';
import { collectArray } from '../../db/expressions';
import type { DB } from '../../db/tables';
import { requireFound } from '../../errors';

/** Returns the right operand of `column = any(memberId and their children)`. */
export function matchFamilyMember(memberId: Expression<string>): Expression<string> {
  const childIds = expressionBuilder<DB>()
    .selectFrom('parentLinks')
    .select('childId')
    .where('parentId', '=', memberId);
  return sql`any(${collectArray(childIds)} || ${memberId}::uuid)`;
}

const selectFamily = compileOnce((db, getPlaceholder: GetPlaceholder<{ memberId: string }>) =>
  db
    .selectFrom('members')
    .select([
      'id',
      'clubId',
      'name',
      'email',
      'phone',
      'language',
      'isAdmin',
      'isRefereeCoordinator',
      'contactHidden',
      'photoFileId',
    ])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('teamRoles')
          .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
          .select(['teamId', 'teams.name as teamName', 'memberId', 'role'])
          .whereRef('memberId', '=', 'members.id')
          .orderBy('teams.name')
          .orderBy('role'),
      ).as('roles'),
    )
    .where('id', '=', matchFamilyMember(getPlaceholder('memberId')))
    .orderBy('name')
    .orderBy('id'),
);

type EmailOwner = Pick<CurrentMember, 'email' | 'isAdmin'>;

/** Whether `child` has the address of `parent`, who may replace it. Only an admin replaces an admin's. */
export function canMoveEmail(parent: EmailOwner, child: EmailOwner): boolean {
  return (
    parent.email !== null && child.email === parent.email && (parent.isAdmin || !child.isAdmin)
  );
}

export async function getCurrentMember(
  context: SigningContext & { db: Database },
  memberId: string,
): Promise<CurrentMember> {
  const rows = await selectFamily(context.db, { memberId });
  const family = rows.map(row => addPhotoUrl(context, row));
  const member = requireFound(
    family.find(({ id }) => id === memberId),
    `member ${memberId}`,
  );
  return {
    ...member,
    children: family
      .filter(({ id }) => id !== memberId)
      .map(child => (canMoveEmail(member, child) ? { ...child, canMoveEmail: true } : child)),
    familyRoles: family.flatMap(({ roles }) => roles),
  };
}
