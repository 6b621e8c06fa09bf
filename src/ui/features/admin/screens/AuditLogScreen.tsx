import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import { auditCategorySchema, groupBy } from '@stickside/contract';
import { useFormatters } from '@ui/shared/i18n';
import { useDebouncedSearch } from '@ui/shared/pickers';

import { AdminList } from '../components/AdminList';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { FilterChips } from '../components/FilterChips';
import { useAuditEntriesQuery } from '../hooks/auditQueries';

const filters = ['all', ...auditCategorySchema.options] as const;

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useAuditEntriesQuery({ search, category: filter === 'all' ? undefined : filter });
  const entriesByDay = groupBy(query.data?.items ?? [], entry => getLocalDate(entry.createdAt));
  const chips = (
    <FilterChips
      label={t('auditLog.filter')}
      choices={filters.map(value => ({ value, label: t(`auditLog.categories.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <AdminList
      title={t('auditLog.title')}
      search={{ value: searchText, onChange: setSearchText }}
      filter={{ value: `${filter} ${search ?? ''}`, control: chips }}
      query={query}
      sections={[...entriesByDay].map(([day, items]) => ({
        key: day,
        title: formatDayHeading(day),
        items,
      }))}
      renderItem={entry => <AuditEntryRow entry={entry} />}
      emptyState={{ icon: 'history', title: t('auditLog.empty'), message: t('auditLog.emptyHint') }}
    />
  );
}
