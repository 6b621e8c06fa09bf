import { randomUUID } from 'node:crypto';

import { purposeRules } from '@server/modules/files/storeFile';
import type { FilePurpose, RouteInput, RouteName } from '@stickside/contract';

import { createAbsencePeriod } from '../factories/absences';
import {
  assignMember,
  createActivitySide,
  createEvent,
  createMatch,
  createTask,
  createTraining,
} from '../factories/activities';
import {
  createClub,
  createLocation,
  createTeam,
  type TestClub,
  type TestTeam,
} from '../factories/clubs';
import { samplePdf } from '../factories/files';
import { createContract, createHourEntry } from '../factories/hours';
import {
  addTeamRole,
  createAdmin,
  createParent,
  createTeamMember,
  type TestMember,
} from '../factories/members';
import { createMessage } from '../factories/messages';
import { createNewsItem, createSponsor } from '../factories/news';
import { createPotEntry, createPotPrices } from '../factories/pot';
import { buildStandingRow, createStandings } from '../factories/poules';
import type { RequestOptions, TestServer } from '../TestServer';

export const allModules = { hasChatModule: true, hasHoursModule: true, hasFoodModule: true };
export const sampleMatchCodes = { team: '5936YG', referee: '7741QZ' };

type MemberName = 'player' | 'teammate' | 'parent' | 'staff' | 'otherTeamPlayer' | 'admin';
type ActivityRowName = 'match' | 'refereedMatch' | 'training' | 'event' | 'task' | 'volunteerTask';
type RowName =
  | ActivityRowName
  | 'absencePeriod'
  | 'club'
  | 'team'
  | 'opponentTeam'
  | 'poule'
  | 'standingRow'
  | 'location'
  | 'parentLocation'
  | 'newsItem'
  | 'sponsor'
  | 'potEntry'
  | 'contract'
  | 'emptyContract'
  | 'hourEntry'
  | 'message'
  | 'unused';
type Members = Record<MemberName, TestMember>;

/**
 * A club with every module and a row of every kind. `player` hides their contact details and owns
 * the task, contract, pot entry and message. `staff` is the team's coach and manager.
 */
export interface SampleClub {
  members: Members;
  ids: Record<RowName, string>;
  fileIds: Record<FilePurpose, string>;
}

type Sample<Name extends RouteName> = RouteInput<Name> & Pick<RequestOptions, 'file'>;

/** Valid input for each route, with every id field set. A function creates its preconditions. */
export type Samples<RouteGroup> = {
  [Name in keyof RouteGroup & RouteName]:
    Sample<Name> | ((server: TestServer) => Promise<Sample<Name>>);
};

async function createMembers(team: TestTeam): Promise<Members> {
  const hiddenContact = { phone: '+31612345678', contactHidden: true };
  const player = await createTeamMember(team, 'player', {
    name: 'Fenna Oosterhuis',
    ...hiddenContact,
  });
  const staff = await createTeamMember(team, 'manager', { name: 'Marieke Terpstra' });
  await addTeamRole(team, staff, 'coach');
  const otherTeam = await createTeam(team.club, { name: 'Heren 2' });
  return {
    player,
    staff,
    teammate: await createTeamMember(team, 'player', { name: 'Yasmina Haddad' }),
    parent: await createParent(player, { name: 'Roelof Oosterhuis' }),
    otherTeamPlayer: await createTeamMember(otherTeam, 'player', { name: 'Thijmen Kuipers' }),
    admin: await createAdmin(team.club, { name: 'Willem Zijlstra' }),
  };
}

async function createActivities(
  team: TestTeam,
  { player, staff, parent }: Members,
): Promise<Record<ActivityRowName, string>> {
  const match = await createMatch(team, {
    isPractice: true,
    refereeCodes: [sampleMatchCodes.referee],
  });
  const playedMatch = await createMatch(team, { status: 'played', scoreHome: 2, scoreAway: 1 });
  for (const activity of [match, playedMatch]) {
    await createActivitySide(activity, {
      codes: [sampleMatchCodes.team],
      note: `Ask ${staff.name}`,
    });
    await assignMember(activity, parent, 'referee');
  }
  const training = await createTraining(team);
  await assignMember(training, staff, 'trainer');
  await createTraining(team, { status: 'cancelled', cancelReason: `${staff.name} is ill` });
  const event = await createEvent(team, { title: `Dinner with ${parent.name}` });
  const task = await createTask(match, { assigneeId: player.id });
  const volunteerTask = await createTask(event, { isOpenToVolunteers: true });
  const refereedMatch = await createMatch(match.team, { startsAt: '2027-03-27T09:00:00Z' });
  await assignMember(refereedMatch, player, 'referee');
  return {
    match: match.id,
    refereedMatch: refereedMatch.id,
    training: training.id,
    event: event.id,
    task: task.id,
    volunteerTask: volunteerTask.id,
  };
}

/** Inserts the rows directly, because converting images would dominate the cost of a club. */
async function createFiles({ db, clock, id: clubId }: TestClub): Promise<SampleClub['fileIds']> {
  const file = { name: 'sample.pdf', mediaType: 'application/pdf', content: samplePdf };
  const rows = await db
    .insertInto('files')
    .values(
      Object.entries(purposeRules).map(([purpose, { isPublic }]) => ({
        ...file,
        clubId,
        isPublic,
        purpose: purpose as FilePurpose,
        createdAt: clock.now(),
      })),
    )
    .returning(['id', 'purpose'])
    .execute();
  return Object.fromEntries(rows.map(({ id, purpose }) => [purpose, id])) as SampleClub['fileIds'];
}

async function populateClub(club: TestClub): Promise<SampleClub> {
  const team = await createTeam(club);
  const members = await createMembers(team);
  const fileIds = await createFiles(club);
  const sponsor = await createSponsor(club, { imageFileId: fileIds.sponsor });
  const contract = await createContract(members.player, { fileId: fileIds.contract });
  const standingRow = { ...buildStandingRow('Kievit MO14-1'), id: randomUUID() };
  await createPotPrices(team);
  const ids = {
    ...(await createActivities(team, members)),
    absencePeriod: (
      await createAbsencePeriod(members.player, { startDate: '2027-07-01', endDate: '2027-07-02' })
    ).id,
    club: club.id,
    team: team.id,
    sponsor: sponsor.id,
    contract: contract.id,
    emptyContract: (await createContract(members.player)).id,
    opponentTeam: (await createTeam(club, { name: 'MO14-2' })).id,
    poule: (await createStandings(team, [standingRow])).id,
    standingRow: standingRow.id,
    location: (await createLocation(club)).id,
    parentLocation: (await createLocation(club)).id,
    newsItem: (await createNewsItem(club, { authorId: members.admin.id })).id,
    potEntry: (await createPotEntry(team, members.player)).id,
    hourEntry: (await createHourEntry(contract)).id,
    message: (await createMessage(team, members.player)).id,
    unused: randomUUID(),
  };
  return { members, ids, fileIds };
}

export function createSampleClub({ db, clock }: TestServer): Promise<SampleClub> {
  return db
    .transaction()
    .execute(async transaction =>
      populateClub(await createClub({ db: transaction, clock }, allModules)),
    );
}
