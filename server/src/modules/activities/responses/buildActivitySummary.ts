import type { ActivitySummary, MemberReference } from '@stickside/contract';

import type { Caller } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import { canReadPrivateDetails } from '../permissions';
import type { ActivitySide, ActivitySummaryRecord } from '../records/activityQueries';
import { selectSide } from '../selectSide';
import { buildFixture } from './buildFixture';
import { groupLocations } from './groupLocations';

function listTrainers({ assignments }: ActivitySummaryRecord): MemberReference[] {
  return assignments.map(({ memberId, name }) => ({ id: memberId, name }));
}

export function findReadableMeetingTime(
  caller: Caller,
  activity: ActivitySummaryRecord,
  side: ActivitySide | undefined,
): string | undefined {
  if (!side?.meetAt || !canReadPrivateDetails(caller, activity, side)) return undefined;
  return new Date(side.meetAt).toISOString();
}

/** Returns what `caller` may read of `activity` in a list, seen from `side`. */
export function buildActivitySummary(
  { club, caller }: CallerContext,
  activity: ActivitySummaryRecord,
  side = selectSide(caller, activity),
): ActivitySummary {
  const isMatch = activity.itemType === 'match';
  const showsTrainers = activity.itemType === 'training' && caller.memberId !== null;
  const showsPrivateDetails = canReadPrivateDetails(caller, activity, side);
  return {
    id: activity.id,
    itemType: activity.itemType,
    status: activity.status,
    startsAt: activity.startsAt.toISOString(),
    endsAt: activity.endsAt.toISOString(),
    isTimeKnown: activity.isTimeKnown,
    team: side ? { id: side.teamId, name: side.teamName } : null,
    locations: groupLocations(activity.locations),
    cancelReason: showsPrivateDetails ? (activity.cancelReason ?? undefined) : undefined,
    fixture: isMatch ? buildFixture(club, activity) : undefined,
    isPractice: isMatch ? activity.isPractice : undefined,
    scoreHome: activity.scoreHome ?? undefined,
    scoreAway: activity.scoreAway ?? undefined,
    meetAt: findReadableMeetingTime(caller, activity, side),
    trainers: showsTrainers ? listTrainers(activity) : undefined,
    title: activity.title ?? undefined,
    answerDeadline: showsPrivateDetails ? (activity.answerDeadline ?? undefined) : undefined,
  };
}
