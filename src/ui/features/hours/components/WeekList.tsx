import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays } from '@domain/dates';
import { formatDecimal } from '@domain/numberFormats';
import type { ContractDetail, ContractWeek, HourEntry } from '@stickside/contract';
import { Card, EmptyState, IconTile, ListRow, RowGroup, Stack } from '@ui/shared/components';
import { FileRow } from '@ui/shared/files';
import { useFormatters, useLanguage } from '@ui/shared/i18n';
import { SectionedList, type RecycledListProps } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { MonthTotals } from './MonthTotals';
import { WeekProgress } from './WeekProgress';

interface WeekListProps extends Pick<RecycledListProps<unknown>, 'query'> {
  contract: ContractDetail;
  onEditEntry: (entry: HourEntry) => void;
}

/** The contract's document, followed by a card for each week that has entries. */
export function WeekList({ query, contract, onEditEntry }: WeekListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPattern, formatWeekdayAndDate } = useFormatters();
  const navigation = useRootNavigation();
  const { isAdmin } = useCurrentMember();
  const { id, document, canLogHours } = contract;

  const sections = contract.items.map(week => ({
    key: week.startDate,
    title: t('hours.week', { weekNumber: week.weekNumber }),
    detail: [week.startDate, addDays(week.startDate, 6)]
      .map(day => formatPattern(day, 'D MMM'))
      .join(' – '),
    items: [{ ...week, id: week.startDate }],
  }));

  function renderWeek({ totalHours, hoursPerWeek, entries }: ContractWeek): ReactNode {
    return (
      <RowGroup>
        <WeekProgress
          label={t('hours.total')}
          hours={totalHours}
          contractHours={hoursPerWeek ?? contract.hoursPerWeek}
        />
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            title={formatWeekdayAndDate(entry.date)}
            subtitle={entry.note}
            trailing={t('hours.duration', { hours: formatDecimal(entry.hours, language) })}
            onPress={canLogHours ? () => onEditEntry(entry) : undefined}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <SectionedList
      query={query}
      layout="cards"
      sections={sections}
      renderItem={renderWeek}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Card>
            {document ? (
              <FileRow file={document} />
            ) : (
              <ListRow
                leading={<IconTile icon="file-outline" tone="neutral" />}
                title={t('hours.noDocument')}
                subtitle={t(isAdmin ? 'hours.noDocumentAdminHint' : 'hours.noDocumentHint')}
                onPress={isAdmin ? () => navigation.navigate('ContractForm', { id }) : undefined}
              />
            )}
          </Card>
          <MonthTotals months={contract.months} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="clock-outline"
          title={t('hours.noEntries')}
          message={
            canLogHours
              ? t('hours.noOwnEntriesHint')
              : t('hours.noEntriesHint', { name: contract.memberName })
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.md, marginBottom: spacing.sm } });
