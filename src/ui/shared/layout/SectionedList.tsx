import { useIsFocused } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { CardSegment, SectionHeader } from '../components';
import { defineThemedStyles, spacing } from '../theme';
import { QueryContent } from './QueryContent';
import { RecycledList, type RecycledListProps } from './RecycledList';

export interface ListSection<Item> {
  key: string;
  /** A section without a title has no header. */
  title?: string;
  detail?: string;
  items: readonly Item[];
}

type Row<Item> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Item> extends Pick<
  RecycledListProps<unknown>,
  | 'query'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'maintainVisibleContentPosition'
  | 'onEndReached'
> {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins a section's items in one card; with `cards` each item renders its own. */
  layout?: 'rows' | 'cards';
  hasStickyHeaders?: boolean;
}

function flattenSection<Item extends { id: string }>({
  key,
  title,
  detail,
  items,
}: ListSection<Item>): Row<Item>[] {
  const itemRows = items.map((item, index) => ({
    type: 'item' as const,
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && items.length > 0
    ? [{ type: 'header', key, title, detail }, ...itemRows]
    : itemRows;
}

/** A recycled list of items under headers. Empty sections are omitted. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  layout = 'rows',
  hasStickyHeaders,
  ...listProps
}: SectionedListProps<Item>): ReactNode {
  const styles = useStyles();
  // An unfocused list can measure its rows as 0, which leaves the wrong section's header on top.
  const isFocused = useIsFocused();
  const rows = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const headerIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'header' ? index : [])),
    [rows],
  );
  const renderRow = useCallback(
    ({ item: row, target }: ListRenderItemInfo<Row<Item>>): ReactElement => {
      if (row.type === 'header') {
        // The sticky header is a copy, rendered outside the list's padding.
        const isCopy = target === 'StickyHeader';
        return (
          <View aria-hidden={isCopy} style={[styles.header, isCopy && styles.stickyHeader]}>
            <SectionHeader title={row.title} detail={row.detail} />
          </View>
        );
      }
      if (layout === 'cards') return <View style={styles.bottomGap}>{renderItem(row.item)}</View>;
      return (
        <View style={row.isLast && styles.bottomGap}>
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </CardSegment>
        </View>
      );
    },
    [layout, renderItem, styles],
  );
  return (
    <RecycledList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      stickyHeaderIndices={hasStickyHeaders && isFocused ? headerIndices : undefined}
      {...listProps}
    />
  );
}

export interface QueryListProps<Item> extends SectionedListProps<Item> {
  query: ComponentProps<typeof QueryContent>['query'];
}

/** A `SectionedList` with the loading, offline and error states of `query`. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>): ReactNode {
  return <QueryContent query={props.query}>{() => <SectionedList {...props} />}</QueryContent>;
}

const useStyles = defineThemedStyles(palette => ({
  header: { paddingBottom: spacing.sm },
  stickyHeader: { paddingHorizontal: spacing.lg, backgroundColor: palette.background },
  bottomGap: { paddingBottom: spacing.sm },
}));
