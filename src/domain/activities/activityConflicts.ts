import { isClubEvent, type ActivitySummary, type AgendaItem } from '@stickside/contract';

/** An activity from a list, from Home or from a detail. Only a list omits `attendance`. */
export type ActivityCopy = ActivitySummary & Partial<AgendaItem>;

type FieldName = keyof ActivityCopy;

const summaryFieldNames: FieldName[] = [
  'status',
  'startsAt',
  'endsAt',
  'isTimeKnown',
  'locations',
  'fixture',
  'isPractice',
  'scoreHome',
  'scoreAway',
  'title',
  'answerDeadline',
];
const sideFieldNames: FieldName[] = ['team', 'meetAt', 'cancelReason'];
const agendaFieldNames: FieldName[] = ['duties', 'attendance', 'attendanceCounts'];

/** When two of the club's teams meet, the copies of the two sides share only the summary fields. */
function listComparableFields(first: ActivityCopy, second: ActivityCopy): FieldName[] {
  if (first.fixture && first.team?.id !== second.team?.id) return summaryFieldNames;
  if (!first.attendance || !second.attendance) return [...summaryFieldNames, ...sideFieldNames];
  const fieldNames = [...summaryFieldNames, ...sideFieldNames, ...agendaFieldNames];
  // Only the detail of a club event has its counts.
  return isClubEvent(first) ? fieldNames.filter(name => name !== 'attendanceCounts') : fieldNames;
}

/** A detail's `trainers` have more fields than a list's, so only their ids are comparable. */
function joinTrainerIds({ trainers = [] }: ActivityCopy): string {
  return trainers
    .map(({ id }) => id)
    .sort()
    .join();
}

/** Whether two copies of one activity differ in a field that both contain. */
export function hasConflict(first: ActivityCopy, second: ActivityCopy): boolean {
  return (
    joinTrainerIds(first) !== joinTrainerIds(second) ||
    listComparableFields(first, second).some(
      name => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
    )
  );
}
