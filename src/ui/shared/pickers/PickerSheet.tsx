import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { matchesSearch } from '@stickside/contract';

import {
  Button,
  EmptyState,
  OptionRow,
  RowGroup,
  SearchField,
  Stack,
  type ListRowProps,
} from '../components';
import { QueryContent, ScrollContent, SectionedList, Sheet } from '../layout';
import type { RefreshableQuery } from '../layout/usePullToRefresh';
import { spacing } from '../theme';

/** A fixed list up to this length gets a sheet that fits it, without a search field. */
const maxCompactOptionCount = 8;

interface PickerOption {
  id: string;
  name: string;
  /** What the search looks in. Defaults to `name`. */
  keywords?: string;
}

export interface PickerSheetProps<Option extends PickerOption> {
  title: string;
  options: readonly Option[];
  /** The query that `options` come from. It adds the loading and error states, and paging. */
  query?: RefreshableQuery & { data: unknown; error: Error | null };
  selectedIds?: readonly (string | null | undefined)[];
  /** Shows checkboxes and stays open. By default a tap selects the option and closes the sheet. */
  isMultiple?: boolean;
  /** By default a row shows only the option's `name`. */
  getRowProps?: (
    option: Option,
  ) => Partial<Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'icon' | 'action'>>;
  /** Replaces the default text for an empty `options`. */
  emptyMessage?: string;
  /** For a search on the server. Without it the sheet filters `options` itself. */
  onSearch?: (searchText: string) => void;
  /** Adds a button that closes the sheet, to create an option which is not in the list. */
  createAction?: { label: string; onPress: (searchText: string) => void };
  /** Called for every tap, also on an option that is already selected. */
  onSelect: (option: Option) => void;
  onClose: () => void;
}

/** A searchable list of options in a sheet, for a single or a multiple choice. */
export function PickerSheet<Option extends PickerOption>({
  title,
  options,
  query,
  selectedIds = [],
  isMultiple,
  getRowProps,
  emptyMessage,
  onSearch,
  createAction,
  onSelect,
  onClose,
}: PickerSheetProps<Option>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isCompact = !query && !createAction && options.length <= maxCompactOptionCount;
  const items = onSearch
    ? options
    : options.filter(option => matchesSearch(option.keywords ?? option.name, searchText));

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearch?.(text);
  }

  function startCreation(): void {
    onClose();
    createAction?.onPress(searchText);
  }

  function renderOption(option: Option): ReactNode {
    return (
      <OptionRow
        key={option.id}
        role={isMultiple ? 'checkbox' : 'radio'}
        title={option.name}
        {...getRowProps?.(option)}
        isSelected={selectedIds.includes(option.id)}
        onPress={() => {
          if (!isMultiple) onClose();
          onSelect(option);
        }}
      />
    );
  }

  const noMatchesMessage = createAction
    ? t('pickers.noMatchesToCreate', { searchText, label: createAction.label })
    : t('pickers.noMatches', { searchText });
  const list = (
    <SectionedList
      query={query}
      sections={[{ key: 'options', items }]}
      renderItem={renderOption}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          message={searchText ? noMatchesMessage : (emptyMessage ?? t('pickers.noOptions'))}
        />
      }
    />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight={!isCompact}
      footer={isMultiple && <Button label={t('common.confirmSelection')} onPress={onClose} />}
    >
      {isCompact ? (
        <ScrollContent>
          <RowGroup>{options.map(renderOption)}</RowGroup>
        </ScrollContent>
      ) : (
        <>
          <Stack gap="xs" style={styles.toolbar}>
            <SearchField
              label={t('pickers.search')}
              value={searchText}
              onChange={changeSearchText}
            />
            {createAction && (
              <Button
                label={createAction.label}
                icon="plus"
                variant="soft"
                size="small"
                onPress={startCreation}
              />
            )}
          </Stack>
          {query ? <QueryContent query={query}>{() => list}</QueryContent> : list}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
