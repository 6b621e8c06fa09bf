import { expressionBuilder, type Expression } from 'kysely';

import { playerRoles } from '@stickside/contract';

import { collectArray } from '../../db/expressions';
import type { DB } from '../../db/tables';

const eb = expressionBuilder<DB>();

/** Selects the team in which a member plays, or else one of which they are staff. */
export function selectPrimaryTeam(memberId: Expression<string>) {
  return (
    eb
      .selectFrom('teamRoles')
      .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
      .select(['teams.id', 'teams.name'])
      .where('teamRoles.memberId', '=', memberId)
      .where('teamRoles.role', '<>', 'parent')
      // The enum sorts the playing roles before the staff roles.
      .orderBy('teamRoles.role')
      .orderBy('teams.name')
      .limit(1)
  );
}

/** The names of the children of `parentId` who play in team `teamId`. */
export function withChildNames(parentId: Expression<string>, teamId: Expression<string> | string) {
  const playerIds = eb
    .selectFrom('teamRoles')
    .select('teamRoles.memberId')
    .where('teamRoles.teamId', '=', teamId)
    .where('teamRoles.role', 'in', playerRoles);
  return collectArray(
    eb
      .selectFrom('parentLinks')
      .innerJoin('members as children', 'children.id', 'parentLinks.childId')
      .select('children.name')
      .where('parentLinks.parentId', '=', parentId)
      .where('parentLinks.childId', 'in', playerIds)
      .orderBy('children.name'),
  ).as('childNames');
}

export function hasParent(memberId: Expression<string>) {
  return eb
    .exists(eb.selectFrom('parentLinks').select('parentId').where('childId', '=', memberId))
    .$castTo<boolean>();
}
