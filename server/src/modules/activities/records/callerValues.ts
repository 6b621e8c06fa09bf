import { squadDayCount } from '@stickside/contract';

import { getFamilyMemberIds, getPersonalTeamIds, getStaffTeamIds } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import type { GetPlaceholder } from '../../../db/compileOnce';
import { getRelativeDate } from '../../../localDates';

const recentMoveDurationMs = 7 * 24 * 60 * 60_000;

/** The parameters of the fragments that depend on the caller or on the time. */
export interface CallerValues {
  clubId: string;
  memberId: string | null;
  isMember: boolean;
  familyMemberIds: string[];
  personalTeamIds: string[];
  staffTeamIds: string[];
  now: Date;
  recentMoveStart: Date;
  lastSquadDate: string;
}

export type GetCallerPlaceholder = GetPlaceholder<CallerValues>;

export function getCallerValues({ club, caller, now }: CallerContext): CallerValues {
  return {
    clubId: club.id,
    memberId: caller.memberId,
    isMember: caller.memberId !== null,
    familyMemberIds: getFamilyMemberIds(caller),
    personalTeamIds: getPersonalTeamIds(caller),
    staffTeamIds: getStaffTeamIds(caller),
    now,
    recentMoveStart: new Date(now.getTime() - recentMoveDurationMs),
    lastSquadDate: getRelativeDate({ club, now }, squadDayCount),
  };
}
