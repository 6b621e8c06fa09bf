import {
  compareNames,
  type TeamChanges,
  type TeamDetail,
  type TeamInput,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError, createFieldError } from '../../errors';
import { lockClub } from '../directory/clubQueries';
import { lockTeam } from '../directory/teamQueries';
import { archiveTeam, unarchiveTeam } from './archiveTeam';
import { isRenamed, renameStandingRows } from './renameStandingRows';
import { getTeamDetail } from './teamDetail';

/** Whether an active team other than `id` has `name`. The result holds while the club is locked. */
async function isNameInUse(
  { db, club }: ClubContext<Transaction>,
  { id, name }: { id?: string; name: string },
): Promise<boolean> {
  const activeTeams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where(eb => eb.and({ clubId: club.id, isArchived: false }))
    .execute();
  return activeTeams.some(team => team.id !== id && compareNames(team.name, name) === 0);
}

/** Checks only a name that `changes` newly give to an active team, so a stored duplicate stays editable. */
async function assertNameAvailable(
  context: ClubContext<Transaction>,
  team: { id: string; name: string; isArchived: boolean },
  { name = team.name, isArchived = team.isArchived }: TeamChanges,
): Promise<void> {
  const hasNewName = compareNames(name, team.name) !== 0;
  if (isArchived || !(hasNewName || team.isArchived)) return;
  if (!(await isNameInUse(context, { id: team.id, name }))) return;
  throw hasNewName
    ? createFieldError('name', 'duplicate')
    : new ApplicationError('teamNameInUse', `An active team has the name of team ${team.id}`);
}

/** Lets imports find a renamed team by the names that it had. */
async function saveFormerNames(
  { db, club }: ClubContext<Transaction>,
  team: { id: string; name: string; shortName: string | null },
): Promise<void> {
  const names = [team.name, team.shortName ?? team.name];
  await db
    .insertInto('formerTeamNames')
    .values(names.map(name => ({ clubId: club.id, teamId: team.id, name })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function createTeam(
  context: MemberContext<Transaction>,
  input: TeamInput,
): Promise<TeamDetail> {
  await lockClub(context);
  const { id, isInserted } = await insertIdempotently(
    context.db,
    'teams',
    { ...input, clubId: context.club.id },
    [],
  );
  if (isInserted && (await isNameInUse(context, { id, name: input.name }))) {
    throw createFieldError('name', 'duplicate');
  }
  return getTeamDetail(context, id);
}

export async function updateTeam(
  context: MemberContext<Transaction>,
  id: string,
  changes: TeamChanges,
): Promise<TeamDetail> {
  await lockClub(context);
  const team = await lockTeam(context, id);
  await assertNameAvailable(context, team, changes);
  await context.db
    .updateTable('teams')
    .set({ name: team.name, ...changes })
    .where('id', '=', id)
    .execute();
  if (isRenamed(team, changes)) {
    await saveFormerNames(context, team);
    await renameStandingRows(context, id);
  }
  if (changes.isArchived === true) await archiveTeam(context, id);
  if (changes.isArchived === false) await unarchiveTeam(context, id);
  return getTeamDetail(context, id);
}
