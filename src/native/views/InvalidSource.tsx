import { useEffect, useEffectEvent } from 'react';

/** Replaces a view whose source must not be loaded, and calls `onError` once. */
export function InvalidSource({ onError }: { onError: () => void }): null {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    reportError();
  }, []);
  return null;
}
