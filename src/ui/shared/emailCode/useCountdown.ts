import { useEffect, useState } from 'react';

import { useServices } from '../runtime';

/** Counts down from `durationSeconds` by `clock`, so time in the background counts too. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    function updateRemainingSeconds(): void {
      const elapsedSeconds = Math.floor((clock.now().getTime() - startedAt.getTime()) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }
    updateRemainingSeconds();
    const timer = setInterval(updateRemainingSeconds, 500);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, startedAt]);
  return { remainingSeconds, restartCountdown: () => setStartedAt(clock.now()) };
}
