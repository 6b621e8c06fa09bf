import { useEffect, useState } from 'react';

const debounceMs = 250;

/** Returns `value` once it has stopped changing, so that typing makes one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), debounceMs);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
