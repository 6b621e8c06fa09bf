import { useEffect, useState } from 'react';

const debounceMs = 250;

/** Returns the trimmed `searchText` once it has stopped changing, or undefined when it is blank. */
export function useDebouncedSearch(searchText: string): string | undefined {
  const search = searchText.trim() || undefined;
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), debounceMs);
    return () => clearTimeout(timer);
  }, [search]);

  return debouncedSearch;
}

/** Returns `ids` without `id` when it is present, and with `id` appended otherwise. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}
