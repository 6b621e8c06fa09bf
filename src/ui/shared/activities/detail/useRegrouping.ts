import { createContext, useEffect, useState } from 'react';

import { useRuntime } from '../../runtime';

/** Rows may move for this long after mounting, which is before the user starts a tap. */
const openingDurationMs = 1_000;

/** The attendance list groups its rows again when this value changes. */
export const GroupingVersionContext = createContext(0);

interface Regrouping {
  groupingVersion: number;
  onRefresh: () => void;
  onTouchStart: () => void;
}

/**
 * Increments `groupingVersion` on a pull to refresh, and on the next change of `dataUpdatedAt`
 * after that pull or within `openingDurationMs` of mounting. A touch or an answer cancels the latter.
 */
export function useRegrouping(dataUpdatedAt: number): Regrouping {
  const { outbox, services } = useRuntime();
  const nowMs = services.clock.now().getTime();
  const [groupingVersion, setGroupingVersion] = useState(0);
  const [deadlineMs, setDeadlineMs] = useState(nowMs + openingDurationMs);
  const [previousUpdatedAt, setPreviousUpdatedAt] = useState(dataUpdatedAt);

  if (dataUpdatedAt !== previousUpdatedAt) {
    setPreviousUpdatedAt(dataUpdatedAt);
    setDeadlineMs(0);
    if (nowMs < deadlineMs) setGroupingVersion(groupingVersion + 1);
  }

  // A screen reader changes an answer without a touch event.
  useEffect(() => outbox.store.subscribe(() => setDeadlineMs(0)), [outbox]);

  return {
    groupingVersion,
    onRefresh() {
      setGroupingVersion(groupingVersion + 1);
      setDeadlineMs(Infinity);
    },
    onTouchStart: () => setDeadlineMs(0),
  };
}
