import {
  getActivityChangeType,
  type ActivityChangeType,
  type ActivityState,
  type ActivityStatus,
  type ActivityType,
  type CurrentMember,
  type Principal,
  type TeamReference,
} from '@stickside/contract';

import { getDateInZone } from '../dates';
import { getPrincipal } from '../teams/getPrincipal';
import type { TimeRange } from './activityTimes';

/** The fields of a detail, or of a form's values, that decide whether a save sends notifications. */
export interface ScheduleFields extends TimeRange {
  status?: ActivityStatus;
  locationIds?: string[];
  // Matches
  isTimeKnown?: boolean;
  isPractice?: boolean;
  isHome?: boolean;
  homeTeamId?: string | null;
  opponentTeamId?: string | null;
  // Events
  invitesParents?: boolean;
}

interface ActivitySave {
  itemType: ActivityType;
  /** Undefined for a new activity. */
  original: ScheduleFields | undefined;
  /** Undefined for a deletion. */
  values: ScheduleFields | undefined;
  /** The club's IANA time zone. */
  timeZone: string;
  now: Date;
}

/** Returns the notification that the server sends for a save, or undefined for none. */
export function getNotificationType({
  itemType,
  original,
  values,
  timeZone,
  now,
}: ActivitySave): ActivityChangeType | undefined {
  function buildState({
    status = 'scheduled',
    isTimeKnown = true,
    locationIds = [],
    homeTeamId,
    opponentTeamId,
    ...fields
  }: ScheduleFields): ActivityState {
    const localDate = getDateInZone(fields.startsAt, timeZone);
    const teamIds = [homeTeamId, opponentTeamId].flatMap(teamId => teamId ?? []);
    return { ...fields, itemType, status, isTimeKnown, locationIds, localDate, teamIds };
  }
  return getActivityChangeType(
    original && buildState(original),
    values && buildState({ ...original, ...values }),
    now,
  );
}

/** Returns those of the member's personal teams for which `hasPermission` is true. */
export function listPermittedTeams(
  member: CurrentMember,
  hasPermission: (principal: Principal, teamId: string) => boolean,
): TeamReference[] {
  const entries = member.familyRoles
    .filter(({ teamId }) => hasPermission(getPrincipal(member), teamId))
    .map(({ teamId, teamName }) => [teamId, { id: teamId, name: teamName }] as const);
  return [...new Map(entries).values()];
}

/** Returns the id that a form preselects: that of the only one of `teams`. */
export function findOnlyTeamId(teams: TeamReference[] | undefined): string | undefined {
  return teams?.length === 1 ? teams[0]?.id : undefined;
}
