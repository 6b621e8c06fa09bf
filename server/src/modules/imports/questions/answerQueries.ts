import type { ImportAnswers } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { writeInBatches } from '../../../db/writeInBatches';
import type { QuestionLog } from './QuestionLog';

/** A team name means the same in every import. The scope of a column is its kind of import. */
const teamNameScope = 'teamNames';

export async function listRememberedAnswers(
  { db, club }: ClubContext,
  importKind: string,
): Promise<ImportAnswers> {
  const rows = await db
    .selectFrom('importAnswers')
    .select(['questionId', 'value'])
    .where('clubId', '=', club.id)
    .where('scope', 'in', [importKind, teamNameScope])
    .execute();
  return Object.fromEntries(rows.map(row => [row.questionId, row.value]));
}

export function saveRememberedAnswers(
  { db, club }: ClubContext,
  importKind: string,
  { answersToRemember }: QuestionLog,
): Promise<void> {
  const rows = [...answersToRemember].map(([questionId, { type, value }]) => ({
    clubId: club.id,
    scope: type === 'teamName' ? teamNameScope : importKind,
    questionId,
    value,
  }));
  return writeInBatches(rows, batch =>
    db
      .insertInto('importAnswers')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .columns(['clubId', 'scope', 'questionId'])
          .doUpdateSet(eb => ({ value: eb.ref('excluded.value') })),
      ),
  );
}
