import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useToast } from '../feedback';
import { useIsOnline } from '../runtime';
import { usePalette } from '../theme';

export interface RefreshableQuery {
  refetch: () => Promise<{ error: Error | null }>;
}

/** Returns the props of a `RefreshControl` whose `refreshing` ignores background refetches. */
export function usePullToRefresh(
  query: RefreshableQuery | undefined,
  onRefresh?: () => void,
): RefreshControlProps {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { showErrorToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQuery(): Promise<void> {
    onRefresh?.();
    setIsRefreshing(true);
    const result = await query?.refetch();
    setIsRefreshing(false);
    if (result?.error) showErrorToast(result.error);
  }

  return {
    // While `isOnline` is false the refetch is paused, and its promise stays pending.
    refreshing: isRefreshing && isOnline,
    onRefresh: () => void refetchQuery(),
    tintColor: palette.textMuted,
    colors: [palette.primary],
    progressBackgroundColor: palette.surface,
  };
}
