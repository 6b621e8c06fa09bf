import { useEffect, useState } from 'react';

const debounceMs = 250;

/** Returns `value` once it has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), debounceMs);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}

/** Returns the trimmed `searchText` once it has stopped changing, or undefined when it is blank. */
export function useDebouncedSearch(searchText: string): string | undefined {
  return useDebouncedValue(searchText.trim() || undefined);
}

/** Returns `ids` without `id` when it is present, and with `id` appended otherwise. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}
