import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AddButton,
  Button,
  EmptyState,
  Inline,
  SearchField,
  type AddAction,
  type IconName,
} from '@ui/shared/components';
import {
  QueryContent,
  Screen,
  SectionedList,
  TitleHeader,
  type ListSection,
} from '@ui/shared/layout';
import type { RefreshableQuery } from '@ui/shared/layout/usePullToRefresh';
import { useRootNavigation } from '@ui/shared/navigation';

interface AdminListProps<Item> {
  title: string;
  addAction?: AddAction;
  importKind?: 'members' | 'matches';
  search?: { value: string; onChange: (searchText: string) => void };
  /** `control` is fixed under the title. A change of `value` resets the scroll offset. */
  filter?: { value: string; control: ReactNode };
  query: RefreshableQuery & { data: unknown; error: Error | null };
  sections: readonly ListSection<Item>[];
  layout?: 'rows' | 'cards';
  renderItem: (item: Item) => ReactNode;
  ListHeaderComponent?: ReactElement;
  /** Omitted for a list that is empty only when `search` has no result. */
  emptyState?: { icon: IconName; title: string; message: string; hasAddAction?: boolean };
  footer?: ReactNode;
}

/** The screen of every admin list: Import and Add, a search field or a filter, and the rows. */
export function AdminList<Item extends { id: string }>({
  title,
  addAction,
  importKind,
  search,
  filter,
  emptyState,
  footer,
  ...listProps
}: AdminListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  const actions = (
    <Inline wraps style={styles.actions}>
      {importKind && (
        <Button
          label={t('imports.import')}
          accessibilityLabel={t(`imports.${importKind}.title`)}
          icon="tray-arrow-up"
          variant="soft"
          size="small"
          onPress={() => navigation.navigate('Import', { kind: importKind })}
        />
      )}
      {addAction && <AddButton {...addAction} />}
    </Inline>
  );
  const emptyContent = search?.value ? (
    <EmptyState icon="magnify" message={t('pickers.noMatches', { searchText: search.value })} />
  ) : (
    emptyState && (
      <EmptyState
        {...emptyState}
        action={emptyState.hasAddAction === false ? undefined : addAction}
      />
    )
  );

  return (
    <Screen
      footer={footer}
      header={
        <TitleHeader title={title} action={actions}>
          {search && <SearchField label={t('pickers.search')} {...search} />}
          {filter?.control}
        </TitleHeader>
      }
    >
      <QueryContent query={listProps.query}>
        {() => (
          <SectionedList
            key={filter?.value ?? String(Boolean(search?.value))}
            {...listProps}
            ListEmptyComponent={emptyContent}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, justifyContent: 'flex-end' },
});
