import { expressionBuilder } from 'kysely';

import { countRows } from '../../db/expressions';
import type { DB } from '../../db/tables';

// Each fragment is an expression on the current row of `activities`, which is a match.
const match = expressionBuilder<DB, 'activities'>();

export const isClubMatch = match('activities.teamId', 'is not', null);

export const isHomeMatch = match.and([
  isClubMatch,
  match('opponentTeamId', 'is not', null).or(match.ref('isHome')),
]);

export const refereeAssignments = match
  .selectFrom('activityAssignments as referee')
  .whereRef('referee.activityId', '=', 'activities.id')
  .where('referee.role', '=', 'referee');

const refereeCount = match(
  countRows(refereeAssignments),
  '+',
  match.fn<number>('cardinality', ['refereeNames']),
);

export const needsReferee = match.and([
  isHomeMatch,
  match('status', '=', 'scheduled'),
  match('requiredRefereeCount', '>', refereeCount),
]);
