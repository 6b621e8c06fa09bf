import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@domain/numberFormats';
import type { ContractDetail } from '@stickside/contract';
import { Icon, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { useFormatters, useLanguage } from '@ui/shared/i18n';

const collapsedRowCount = 2;

/** The totals of the current month, and of the earlier months that have hours. */
export function MonthTotals({ months = [] }: Pick<ContractDetail, 'months'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPattern } = useFormatters();
  const [rowCount, setRowCount] = useState(collapsedRowCount);
  const rows = months.filter(({ totalHours }, index) => index === 0 || totalHours > 0);
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.slice(0, rowCount).map(({ month, totalHours }) => (
        <ListRow
          key={month}
          icon="calendar-month-outline"
          title={formatPattern(month, 'MMMM YYYY')}
          trailing={
            <Typography weight="semiBold">
              {t('hours.duration', { hours: formatDecimal(totalHours, language) })}
            </Typography>
          }
        />
      ))}
      {rows.length > rowCount && (
        <ListRow
          title={t('hours.earlierMonths')}
          trailing={<Icon name="chevron-down" size={20} />}
          hasChevron={false}
          onPress={() => setRowCount(months.length)}
        />
      )}
    </RowGroup>
  );
}
