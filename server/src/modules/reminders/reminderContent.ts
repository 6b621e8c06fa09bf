import { getFirstName, groupBy, type Club, type NonEmptyArray } from '@stickside/contract';

import {
  capitalizeFirstLetter,
  formatActivityName,
  formatDate,
  formatLocations,
  formatStart,
  joinLines,
} from '../activities/notifications/describeActivity';
import { mapLanguages, type Translation } from '../activities/notifications/translations';
import type { ActivityRecord } from '../activities/records/activityQueries';
import type { Audience } from '../notifications/audiences';
import type { NotificationContent, NotificationText } from '../notifications/enqueueNotifications';
import type { Reminder } from './reminderQueries';

/** A reminder for its own member when `isOwn` is true, and otherwise for their parents. */
interface ReminderSubject extends Reminder {
  activity: ActivityRecord;
  isOwn: boolean;
  audience: Audience;
  namedMemberIds: string[];
}

/** Returns the subjects of `reminders`, in the order of `activities`. */
export function listReminderSubjects(
  activities: ActivityRecord[],
  reminders: Reminder[],
): ReminderSubject[] {
  const remindersByActivityId = groupBy(reminders, reminder => reminder.activityId);
  return activities.flatMap(activity =>
    (remindersByActivityId.get(activity.id) ?? []).flatMap(reminder => {
      const memberIds = [reminder.memberId];
      const parentAudience = { memberIds, includesParents: true, excludedMemberIds: memberIds };
      const subject = { ...reminder, activity, namedMemberIds: memberIds };
      return [
        { ...subject, isOwn: true, audience: { memberIds } },
        { ...subject, isOwn: false, audience: parentAudience },
      ];
    }),
  );
}

function formatDuty({ name, taskTitle }: Reminder, translation: Translation): string {
  const duty = taskTitle
    ? translation.formatTaskDuty(getFirstName(name), taskTitle)
    : translation.formatRefereeDuty(getFirstName(name));
  return translation.dutyPrefixes.tomorrow + duty;
}

/** Returns a question such as "Are you and Fleur coming?". */
function formatQuestion(answers: ReminderSubject[], translation: Translation): string {
  const childNames = answers.flatMap(({ isOwn, name }) => (isOwn ? [] : getFirstName(name)));
  if (childNames.length === 0) return translation.ownQuestion;
  const names = answers.some(({ isOwn }) => isOwn) ? [translation.you, ...childNames] : childNames;
  return translation.formatQuestion(translation.listFormat.format(names), names.length);
}

/** Returns a line for each duty in one activity's `subjects`, and then one for its missing answers. */
function listRequestLines(subjects: ReminderSubject[], translation: Translation): string[] {
  const answers = subjects.filter(({ type }) => type === 'answer');
  const duties = subjects.filter(({ type }) => type !== 'answer');
  return [
    ...duties.map(duty => formatDuty(duty, translation)),
    ...(answers.length > 0 ? [formatQuestion(answers, translation)] : []),
  ];
}

/** Returns the name and start of the activity of `subjects`, and the deadline of a missing answer. */
function listActivityLines(
  club: Club,
  subjects: NonEmptyArray<ReminderSubject>,
  translation: Translation,
): string[] {
  const [{ activity }] = subjects;
  const deadline = subjects.some(({ type }) => type === 'answer') && activity.answerDeadline;
  return [
    formatActivityName(club, activity),
    capitalizeFirstLetter(formatStart(club, activity, translation)),
    ...(deadline ? [translation.formatDeadline(formatDate(deadline, translation))] : []),
  ];
}

function formatActivityText(
  club: Club,
  subjects: NonEmptyArray<ReminderSubject>,
  translation: Translation,
): NotificationText {
  const [title = '', ...otherRequests] = listRequestLines(subjects, translation);
  return {
    title,
    body: joinLines([
      ...otherRequests,
      ...listActivityLines(club, subjects, translation),
      formatLocations(subjects[0].activity),
    ]),
  };
}

/** Returns a text with one line for each activity. */
function formatSummaryText(
  club: Club,
  activityGroups: NonEmptyArray<ReminderSubject>[],
  translation: Translation,
): NotificationText {
  const lines = activityGroups.map(subjects =>
    [
      ...listRequestLines(subjects, translation),
      ...listActivityLines(club, subjects, translation),
    ].join(' · '),
  );
  return { title: translation.formatReminderCount(lines.length), body: joinLines(lines) };
}

/** Returns the one notification that covers a recipient's `subjects`. */
export function buildReminderContent(
  club: Club,
  subjects: NonEmptyArray<ReminderSubject>,
): NotificationContent {
  const activityGroups = [...groupBy(subjects, subject => subject.activityId).values()];
  if (activityGroups.length > 1) {
    return {
      kind: 'reminder',
      target: { type: 'agenda', id: club.id },
      texts: mapLanguages(translation => formatSummaryText(club, activityGroups, translation)),
    };
  }
  const [{ type, activity }] = subjects;
  return {
    kind: 'reminder',
    topic: type === 'referee' ? 'refereeing' : undefined,
    target: { type: activity.itemType, id: activity.id },
    texts: mapLanguages(translation => formatActivityText(club, subjects, translation)),
  };
}
