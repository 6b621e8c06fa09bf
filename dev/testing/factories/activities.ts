import type { Insertable, Selectable } from 'kysely';

import type {
  Activities,
  ActivityAssignments,
  ActivitySides,
  AssignmentRole,
  Tasks,
} from '@server/db/tables';
import { dayMs } from '@stickside/contract';

import type { TestClub, TestTeam } from './clubs';
import type { TestMember } from './members';

const defaultDurationMs = 90 * 60 * 1000;

type ActivityOverrides = Partial<Insertable<Activities>> & { locationIds?: string[] };
type ActivityValues = ActivityOverrides & Pick<Activities, 'type'>;

export interface TestActivity extends Selectable<Activities> {
  team: TestTeam;
}

/** By default the activity starts 24 hours from now and lasts 90 minutes. */
async function insertActivity(
  { db, clock, id: clubId }: TestClub,
  { locationIds = [], ...values }: ActivityValues,
): Promise<Selectable<Activities>> {
  const startsAt = new Date(values.startsAt ?? clock.now().getTime() + dayMs);
  const endsAt = new Date(startsAt.getTime() + defaultDurationMs);
  const activity = await db
    .insertInto('activities')
    .values({ clubId, startsAt, endsAt, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const [position, locationId] of locationIds.entries()) {
    await db
      .insertInto('activityLocations')
      .values({ clubId, activityId: activity.id, locationId, position })
      .execute();
  }
  return activity;
}

async function createActivity(team: TestTeam, values: ActivityValues): Promise<TestActivity> {
  return { ...(await insertActivity(team.club, { teamId: team.id, ...values })), team };
}

export function createTraining(
  team: TestTeam,
  overrides?: ActivityOverrides,
): Promise<TestActivity> {
  return createActivity(team, { type: 'training', ...overrides });
}

export function createMatch(team: TestTeam, overrides?: ActivityOverrides): Promise<TestActivity> {
  return createActivity(team, { type: 'match', opponent: 'Zwaluwen MO14-2', ...overrides });
}

/** Creates a match that was played at noon UTC on `date`, with a score in home and away order. */
export function createResult(
  team: TestTeam,
  date: string,
  [scoreHome, scoreAway]: [number, number],
  overrides?: ActivityOverrides,
): Promise<TestActivity> {
  const startsAt = `${date}T12:00:00Z`;
  return createMatch(team, { startsAt, status: 'played', scoreHome, scoreAway, ...overrides });
}

export function createEvent(team: TestTeam, overrides?: ActivityOverrides): Promise<TestActivity> {
  return createActivity(team, { type: 'event', title: 'Pancake dinner', ...overrides });
}

export function createClubEvent(
  club: TestClub,
  overrides?: ActivityOverrides,
): Promise<Selectable<Activities>> {
  return insertActivity(club, { type: 'event', title: 'Club party', ...overrides });
}

/** Makes `member` a referee, trainer or substitute of `activity`. */
export async function assignMember(
  { id: activityId, clubId, team }: TestActivity,
  member: TestMember,
  role: AssignmentRole,
  overrides?: Partial<Insertable<ActivityAssignments>>,
): Promise<void> {
  const teamId = role === 'referee' ? null : team.id;
  await team.club.db
    .insertInto('activityAssignments')
    .values({ clubId, activityId, memberId: member.id, role, teamId, ...overrides })
    .execute();
}

/** Stores a team's meeting time, note or codes for `activity`. */
export async function createActivitySide(
  { id: activityId, clubId, team }: TestActivity,
  values: Partial<Insertable<ActivitySides>>,
): Promise<void> {
  await team.club.db
    .insertInto('activitySides')
    .values({ clubId, activityId, teamId: team.id, ...values })
    .execute();
}

export function createTask(
  { id: activityId, clubId, team }: TestActivity,
  overrides: Partial<Insertable<Tasks>> = {},
): Promise<Selectable<Tasks>> {
  const state = overrides.assigneeId ? 'assigned' : 'open';
  return team.club.db
    .insertInto('tasks')
    .values({ clubId, activityId, teamId: team.id, title: 'Driver', state, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
