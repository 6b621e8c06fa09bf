import type { Selectable } from 'kysely';

import type {
  Activities,
  ActivityAssignments,
  Members,
  ParentLinks,
  Tasks,
  TeamRoles,
  Teams,
} from '@server/db/tables';
import { isUpcoming, playerRoles } from '@stickside/contract';

import type { ChangeClub } from './createChangeClub';

export type ActivityRow = Selectable<Activities>;

/** A club's table rows, from which a test derives its expectations without the server's queries. */
export interface ClubSnapshot {
  now: Date;
  activities: ActivityRow[];
  assignments: Selectable<ActivityAssignments>[];
  tasks: Selectable<Tasks>[];
  roles: Selectable<TeamRoles>[];
  links: Selectable<ParentLinks>[];
  teams: Selectable<Teams>[];
  members: Selectable<Members>[];
}

export interface HeldDuty {
  /** Equal in two snapshots while the member holds the same duty. */
  key: string;
  memberId: string;
  /** Null for a referee. */
  teamId: string | null;
  isTask: boolean;
}

export async function readClubSnapshot({
  server: { db, clock },
  admin: { clubId },
}: ChangeClub): Promise<ClubSnapshot> {
  return {
    now: clock.now(),
    activities: await db
      .selectFrom('activities')
      .selectAll()
      .where('clubId', '=', clubId)
      .orderBy('type')
      .orderBy('matchNumber')
      .orderBy('startsAt')
      .execute(),
    assignments: await db
      .selectFrom('activityAssignments')
      .selectAll()
      .where('clubId', '=', clubId)
      .execute(),
    tasks: await db
      .selectFrom('tasks')
      .selectAll()
      .where('clubId', '=', clubId)
      .orderBy('position')
      .execute(),
    roles: await db.selectFrom('teamRoles').selectAll().where('clubId', '=', clubId).execute(),
    links: await db.selectFrom('parentLinks').selectAll().where('clubId', '=', clubId).execute(),
    teams: await db.selectFrom('teams').selectAll().where('clubId', '=', clubId).execute(),
    members: await db.selectFrom('members').selectAll().where('clubId', '=', clubId).execute(),
  };
}

export function listActivityTeamIds({ teamId, opponentTeamId }: ActivityRow): string[] {
  return [teamId, opponentTeamId].filter(id => id !== null);
}

function addParents({ links }: ClubSnapshot, memberIds: string[]): string[] {
  return [
    ...memberIds,
    ...links.filter(link => memberIds.includes(link.childId)).map(link => link.parentId),
  ];
}

export function listTeamAudience(snapshot: ClubSnapshot, teamId: string | null): string[] {
  return snapshot.roles
    .filter(role => role.teamId === teamId)
    .flatMap(({ memberId, role }) =>
      playerRoles.includes(role) ? addParents(snapshot, [memberId]) : memberId,
    );
}

export function listHeldDuties(
  { assignments, tasks }: ClubSnapshot,
  activityId: string,
): HeldDuty[] {
  return [
    ...assignments
      .filter(assignment => assignment.activityId === activityId)
      .map(({ memberId, role, teamId }) => ({
        key: role + memberId,
        memberId,
        teamId,
        isTask: false,
      })),
    ...tasks
      .filter(task => task.activityId === activityId)
      .flatMap(({ id, assigneeId, title, teamId }) =>
        assigneeId
          ? { key: id + assigneeId + title, memberId: assigneeId, teamId, isTask: true }
          : [],
      ),
  ];
}

export function isActiveMember({ members }: ClubSnapshot, memberId: string): boolean {
  return members.some(({ id, status }) => id === memberId && status === 'active');
}

function subtractDuties(duties: HeldDuty[], others: HeldDuty[]): HeldDuty[] {
  return duties.filter(duty => !others.some(other => other.key === duty.key));
}

function getScheduleKey({ startsAt, endsAt, status }: ActivityRow): string {
  return [startsAt.getTime(), endsAt.getTime(), status].join();
}

/** Lists the children who have a new parent in `after`, and their other parents. */
function listLinkedMemberIds(before: ClubSnapshot, after: ClubSnapshot): string[] {
  const newLinks = after.links.filter(
    link => !addParents(before, [link.childId]).includes(link.parentId),
  );
  return addParents(
    before,
    newLinks.map(link => link.childId),
  );
}

/**
 * Lists the active members whom the difference between two snapshots affects. With
 * `endsMemberships`, the managers of a duty that has lost its holder are among them.
 */
export function listAffectedMemberIds(
  before: ClubSnapshot,
  after: ClubSnapshot,
  { endsMemberships = false }: { endsMemberships?: boolean },
): string[] {
  const memberIds = after.activities.flatMap(activity => {
    const previous = before.activities.find(({ id }) => id === activity.id) ?? activity;
    const previousDuties = listHeldDuties(before, activity.id);
    const duties = listHeldDuties(after, activity.id);
    const affectedIds: string[] = [];
    if (
      getScheduleKey(previous) !== getScheduleKey(activity) &&
      [previous, activity].some(row => isUpcoming(row, after.now))
    ) {
      affectedIds.push(
        ...listActivityTeamIds(activity).flatMap(teamId => listTeamAudience(after, teamId)),
        ...addParents(
          after,
          duties.map(duty => duty.memberId),
        ),
      );
    }
    if (!isUpcoming(activity, after.now)) return affectedIds;

    const endedDuties = subtractDuties(previousDuties, duties);
    const changedDuties = [...endedDuties, ...subtractDuties(duties, previousDuties)];
    const assignerTeamIds = endedDuties.flatMap(
      duty => duty.teamId ?? listActivityTeamIds(activity),
    );
    const assigners = after.roles.filter(
      ({ role, teamId }) =>
        endsMemberships && role === 'manager' && assignerTeamIds.includes(teamId),
    );
    return [
      ...affectedIds,
      ...addParents(
        after,
        changedDuties.map(duty => duty.memberId),
      ),
      ...assigners.map(role => role.memberId),
    ];
  });
  return [...new Set([...memberIds, ...listLinkedMemberIds(before, after)])].filter(memberId =>
    isActiveMember(after, memberId),
  );
}
