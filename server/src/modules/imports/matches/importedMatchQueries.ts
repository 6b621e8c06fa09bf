import type { ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { writeInBatches } from '../../../db/writeInBatches';
import type { ImportedValues } from './MatchEntry';

/** The values that files last gave for a match, which can have been deleted since. */
export interface ImportedMatch {
  matchId: string;
  values: ImportedValues;
}

export async function listImportedMatches({ db, club }: ClubContext): Promise<ImportedMatch[]> {
  const rows = await db
    .selectFrom('importedMatches')
    .select(['matchId', 'homeKey', 'awayKey', 'date', 'time', 'endTime'])
    .select(['locationKey', 'pitchKey', 'addressKey', 'homeCodes', 'awayCodes', 'refereeCodes'])
    .select(['refereeHashes', 'score', 'hasPlaceholderScore', 'isCancelled', 'isPractice'])
    .where('clubId', '=', club.id)
    .orderBy('matchId')
    .execute();
  return rows.map(({ matchId, ...values }) => ({ matchId, values }));
}

export async function saveImportedMatches(
  { db, club }: ClubContext<Transaction>,
  matches: ImportedMatch[],
): Promise<void> {
  await db
    .deleteFrom('importedMatches')
    .where('clubId', '=', club.id)
    .where('matchId', '=', matchAnyId(matches.map(match => match.matchId)))
    .execute();
  const rows = matches.map(({ matchId, values }) => ({ ...values, matchId, clubId: club.id }));
  await writeInBatches(rows, batch => db.insertInto('importedMatches').values(batch));
}
