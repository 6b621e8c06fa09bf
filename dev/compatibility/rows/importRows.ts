// Each function imports a file, and then edits its rows as an admin does in the app.
import { buildAnswers } from '../../testing/importAnswers';
import { matchesFile, membersFile, membersImportId, pouleFile } from '../importedFiles';
import type { FeatureClub } from './FeatureClub';

async function getRowId(
  { server, team }: FeatureClub,
  table: 'members' | 'teams' | 'locations',
  name: string,
): Promise<string> {
  const { id } = await server.db
    .selectFrom(table)
    .select('id')
    .where('clubId', '=', team.clubId)
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}

async function importMembers(club: FeatureClub): Promise<void> {
  const { request } = club;
  const preview = await request('importMembers', { file: membersFile, query: { dryRun: 'true' } });
  const answers = buildAnswers(preview.body, { Zawodnik: 'captain' });
  await request('importMembers', {
    file: membersFile,
    fields: { answers, importId: membersImportId },
  });
  const id = await getRowId(club, 'members', 'Lars Bos');
  await request('updateMember', { params: { id }, body: { email: 'lars.bos@example.org' } });
  await request('inviteMembers', { body: { memberIds: [id] } });
  await request('deleteMember', { params: { id: await getRowId(club, 'members', 'Gijs Vos') } });
  const parentId = await getRowId(club, 'members', 'Eva Kok');
  const childId = await getRowId(club, 'members', 'Mees Kok');
  await request('deleteParentLink', { params: { parentId, childId } });
}

async function importMatches(club: FeatureClub, teamId: string): Promise<void> {
  const { request } = club;
  await request('importMatches', { file: matchesFile });
  const { body: schedule } = await request('getTeamSchedule', { params: { id: teamId } });
  await request('updateMatch', {
    params: { id: String(schedule.items[0]?.id) },
    body: { startsAt: '2027-04-04T10:00:00Z' },
  });
  const id = await getRowId(club, 'locations', 'Sportpark Zeewind');
  await request('updateLocation', { params: { id }, body: { name: 'Van Dijk Arena' } });
}

async function importPoule({ request }: FeatureClub, teamId: string): Promise<void> {
  const { body: poule } = await request('createPoule', { body: { name: 'Heren 1st class' } });
  const params = { id: poule.id };
  await request('updateTeam', { params: { id: teamId }, body: { pouleId: poule.id } });
  await request('importPoule', { params, file: pouleFile });
  const { body: standings } = await request('getPouleStandings', { params });
  await request('updateStandingRow', {
    params: { id: String(standings.items[0]?.id) },
    body: { deductedPoints: 1 },
  });
}

export async function insertImportRows(club: FeatureClub): Promise<void> {
  await importMembers(club);
  const teamId = await getRowId(club, 'teams', 'Heren 1');
  await importMatches(club, teamId);
  await importPoule(club, teamId);
  await club.request('updateTeam', { params: { id: teamId }, body: { name: 'Veteranen A' } });
}
