import type { ActivityChangeType, NonEmptyArray } from '@stickside/contract';

import { listTeamIds, subtractTeams, type ActivityChange } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';
import { groupLocations } from '../responses/groupLocations';
import { isFollowerNotice, type ActivityNotice } from './ActivityNotice';
import { getChangeType } from './listChangeNotices';

type FollowerNoticeType =
  Exclude<ActivityChangeType, 'created' | 'newTeam' | 'newParentInvitation'> | 'result';

/** Anyone can follow a team, so the notice omits `cancelReason`, which is private to the team. */
function createNotice(
  type: FollowerNoticeType,
  match: ActivityRecord,
  followedTeamIds = listTeamIds(match),
): ActivityNotice {
  return { type, activity: { ...match, cancelReason: null }, audience: { followedTeamIds } };
}

function getHomeTeamId({ isHome, teamId, opponentTeamId }: ActivityRecord): string | null {
  return isHome ? teamId : opponentTeamId;
}

/** Whether a known time or venue was replaced. A first time or venue, or another pitch, is no move. */
function isMovedWithinDay(before: ActivityRecord, after: ActivityRecord): boolean {
  const hasNewTime = !after.isTimeKnown || before.startsAt.getTime() !== after.startsAt.getTime();
  const venueIds = groupLocations(after.locations).map(({ id }) => id);
  return (
    (before.isTimeKnown && hasNewTime) ||
    groupLocations(before.locations).some(({ id }) => !venueIds.includes(id)) ||
    getHomeTeamId(before) !== getHomeTeamId(after)
  );
}

function getEditNoticeType(
  type: ActivityChangeType,
  before: ActivityRecord,
  after: ActivityRecord,
): FollowerNoticeType | undefined {
  if (type === 'created' || type === 'newTeam' || type === 'newParentInvitation') return undefined;
  if (type === 'cancelled' || type === 'restored' || type === 'moved') return type;
  return isMovedWithinDay(before, after) ? type : undefined;
}

function listMatchChangeNotices(change: ActivityChange, now: Date): ActivityNotice[] {
  const { before, after } = change;
  if (before?.itemType !== 'match' || after?.status === 'played') return [];
  const changeType = getChangeType(change, now);
  if (!changeType) return [];
  if (!after) return [createNotice('deleted', before)];
  const removedTeamIds = subtractTeams(before, after);
  const remainingTeamIds = listTeamIds(before).filter(teamId => !removedTeamIds.includes(teamId));
  const type = getEditNoticeType(changeType, before, after);
  return [
    ...(type ? [{ ...createNotice(type, after, remainingTeamIds), previous: before }] : []),
    ...(removedTeamIds.length > 0 ? [createNotice('deleted', before, removedTeamIds)] : []),
  ];
}

/** Returns the notices for the teams' followers. Results come last, because a summary is truncated. */
export function listFollowerNotices(
  changes: ActivityChange[],
  newResults: ActivityRecord[],
  now: Date,
): ActivityNotice[] {
  return [
    ...changes.flatMap(change => listMatchChangeNotices(change, now)),
    ...newResults.map(match => createNotice('result', match)),
  ];
}

/** Omits each follower's notice that the recipient also gets as a member. A member's `notices` come first. */
export function omitDuplicateNotices(
  notices: NonEmptyArray<ActivityNotice>,
): NonEmptyArray<ActivityNotice> {
  const getKey = ({ type, activity }: ActivityNotice): string => `${type} ${activity.id}`;
  const memberKeys = new Set(notices.filter(notice => !isFollowerNotice(notice)).map(getKey));
  const [firstNotice, ...otherNotices] = notices;
  return [
    firstNotice,
    ...otherNotices.filter(notice => !isFollowerNotice(notice) || !memberKeys.has(getKey(notice))),
  ];
}
