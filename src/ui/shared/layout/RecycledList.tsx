import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { spacing, usePalette } from '../theme';
import { ContentInsetContext } from './bottomInset';
import { usePullToRefresh, type RefreshableQuery } from './usePullToRefresh';

interface ListQuery extends RefreshableQuery {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export interface RecycledListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Adds pull to refresh, and for a paged query loads the next page at the end. */
  query?: ListQuery;
}

/** By default FlashList keeps the visible row in position, which hides rows added above it. */
const fixedScrollOffset = { disabled: true };

export function loadNextPage(query: ListQuery | undefined): void {
  if (query?.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
}

export function ListSpinner(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={palette.primary}
      style={styles.spinner}
    />
  );
}

/** A virtualised list for unbounded data. Do not nest it in a scroll view. */
export function RecycledList<Item>({ query, ...listProps }: RecycledListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(query);
  const paddingBottom = useContext(ContentInsetContext) + spacing.lg;
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={fixedScrollOffset}
      refreshControl={query && <RefreshControl {...refreshProps} />}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={query?.isFetchingNextPage ? <ListSpinner /> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
