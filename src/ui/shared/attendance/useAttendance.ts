import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PendingAnswer } from '@data/outbox/storedOutbox';
import {
  applyAnswer,
  getNextAttendanceState,
  type AnswerableActivity,
} from '@domain/activities/attendance';
import type { AgendaItem, AttendanceEntry } from '@stickside/contract';

import { useRuntime } from '../runtime';

/** Returns the pending answers to `itemId`, or to all activities. */
export function usePendingAnswers(itemId?: string): PendingAnswer[] {
  const { outbox } = useRuntime();
  return useStore(
    outbox.store,
    useShallow(() =>
      outbox.getPendingAnswers().filter(answer => itemId === undefined || answer.itemId === itemId),
    ),
  );
}

/** Returns `activity` with its pending answers applied, so that a refetch cannot hide them. */
export function useAnsweredActivity<Activity extends AnswerableActivity>(
  activity: Activity,
): Activity {
  const pendingAnswers = usePendingAnswers(activity.itemId);
  return useMemo(
    () => pendingAnswers.reduce(applyAnswer<Activity>, activity),
    [activity, pendingAnswers],
  );
}

/** Whether an answer to `itemId` is pending after a failed attempt, and not just in flight. */
export function useHasDelayedAnswer(itemId: string): boolean {
  const { outbox } = useRuntime();
  const hasPendingAnswer = usePendingAnswers(itemId).length > 0;
  return useStore(outbox.retryStore, state => hasPendingAnswer && state.failureCount > 0);
}

type SetAttendance = (
  activity: AgendaItem,
  entry: AttendanceEntry,
  change: Pick<PendingAnswer, 'state' | 'reason' | 'reply' | 'expectedQuestion' | 'isDefault'>,
) => void;

/** Returns the function that changes an answer. It works offline, through the outbox. */
export function useSetAttendance(): SetAttendance {
  const { outbox } = useRuntime();
  return (
    { itemType, itemId, startsAt, fixture, team, title },
    { memberId, name, teamId, group, state },
    change,
  ) =>
    outbox.enqueueAnswer({
      ...change,
      itemType,
      itemId,
      memberId,
      name,
      teamId,
      group,
      previousState: state,
      expectedStartsAt: startsAt,
      activity: { fixture, team, title },
    });
}

/** Returns the function that selects the next state. A return to `absent` restores the reason. */
export function useToggleAttendance(): (activity: AgendaItem, entry: AttendanceEntry) => void {
  const { removedReasons } = useRuntime();
  const setAttendance = useSetAttendance();
  return (activity, entry) => {
    const state = getNextAttendanceState(entry.state);
    const removedReason = removedReasons.swapReason(activity.itemId, entry);
    setAttendance(activity, entry, {
      state,
      reason: state === 'absent' ? removedReason : undefined,
    });
  };
}
