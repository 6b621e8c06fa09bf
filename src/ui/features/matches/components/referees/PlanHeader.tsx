import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countOpenSlots } from '@domain/matches/refereeSlots';
import type { RefereePlan } from '@stickside/contract';
import { Caption, ChipGroup, IconButton, Inline, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';

export type PlanFilter = 'all' | 'open';

interface PlanHeaderProps {
  plan: RefereePlan;
  filter: PlanFilter;
  onChangeDate: (date: string) => void;
  onChangeFilter: (filter: PlanFilter) => void;
}

/** The match day with its filled slot count, buttons to the adjacent match days, and the filter. */
export function PlanHeader({
  plan,
  filter,
  onChangeDate,
  onChangeFilter,
}: PlanHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern, formatDate } = useFormatters();
  const { date, previousDate, nextDate, items } = plan;
  const slotCount = items.reduce((sum, match) => sum + match.requiredRefereeCount, 0);
  const openSlotCount = items.reduce((sum, match) => sum + countOpenSlots(match), 0);
  const filledCount = slotCount - openSlotCount;
  const openMatchCount = items.filter(match => countOpenSlots(match) > 0).length;
  return (
    <>
      <Inline style={styles.day}>
        <IconButton
          icon="chevron-left"
          label={t('referees.planner.previousDay')}
          isDisabled={!previousDate}
          onPress={() => onChangeDate(previousDate ?? date)}
        />
        <View style={styles.texts}>
          <Typography role="heading" variant="subheading" align="center">
            {`${formatPattern(date, 'dddd')} ${formatDate(date)}`}
          </Typography>
          <Caption align="center">
            {t('referees.planner.filled', { count: slotCount, filledCount })}
          </Caption>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('referees.planner.nextDay')}
          isDisabled={!nextDate}
          onPress={() => onChangeDate(nextDate ?? date)}
        />
      </Inline>
      {items.length > 0 && (
        <ChipGroup<PlanFilter>
          label={t('referees.planner.filter')}
          choices={[
            { value: 'all', label: t('referees.planner.all', { count: items.length }) },
            { value: 'open', label: t('referees.planner.open', { count: openMatchCount }) },
          ]}
          value={filter}
          onChange={onChangeFilter}
          isScrollable
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
