import type { ActivityChangeType, NotificationKind, NotificationTopic } from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import { isFollowerAudience, type FollowerAudience } from '../../notifications/followers';
import type { ActivityRecord, TaskRecord } from '../records/activityQueries';
import type { Translation } from './translations';

const unassignmentTypes = ['refereeUnavailable', 'substituteUnavailable'] as const;

/** The type of the notice for the assigners of a duty whose holder was removed. */
type UnassignmentType = (typeof unassignmentTypes)[number];

type NoticeSubject =
  | { type: Exclude<ActivityChangeType, 'newTeam' | 'newParentInvitation'> }
  | { type: UnassignmentType | 'reminder' | 'result' | 'parentsInvited' | 'parentsUninvited' }
  | { type: 'newMeetingTime'; meetAt: string; previousMeetAt: string }
  | {
      type: 'duty';
      formatTitle: (translation: Translation) => string;
      /** The members whose names are in the title. */
      namedMemberIds: string[];
      topic?: NotificationTopic;
      /** The holder's reason for declining. */
      reason?: string | null;
      /** The task that its assignee has just been given. */
      assignedTask?: TaskRecord;
    };

/** One fact about `activity` for `audience`. A member's notices combine into one notification. */
export type ActivityNotice = NoticeSubject & {
  activity: ActivityRecord;
  /** The activity before the change, for the values that the text shows as replaced. */
  previous?: ActivityRecord;
  audience: Audience | FollowerAudience;
};

export function isFollowerNotice({ audience }: ActivityNotice): boolean {
  return isFollowerAudience(audience);
}

export function getNoticeKind({ type }: ActivityNotice): NotificationKind {
  if (type === 'duty' || type === 'reminder') return type;
  return unassignmentTypes.some(unassignmentType => unassignmentType === type)
    ? 'duty'
    : 'activityChange';
}

const topicsByNoticeType: Partial<Record<ActivityNotice['type'], NotificationTopic>> = {
  cancelled: 'cancellation',
  deleted: 'cancellation',
  moved: 'time',
  newTime: 'time',
  newTimeAndLocation: 'time',
  newMeetingTime: 'time',
  newLocation: 'location',
  sidesSwapped: 'location',
  refereeUnavailable: 'refereeing',
  result: 'result',
};

export function getNoticeTopic(notice: ActivityNotice): NotificationTopic | undefined {
  return notice.type === 'duty' ? notice.topic : topicsByNoticeType[notice.type];
}
