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
