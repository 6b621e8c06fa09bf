import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '@domain/numberFormats';
import type { Contract } from '@stickside/contract';
import { Avatar, Card, IconTile, ListRow, Touchable } from '@ui/shared/components';
import { useLanguage } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { WeekProgress } from './WeekProgress';

interface ContractCardProps {
  contract: Contract;
  showsMember: boolean;
}

export function ContractCard({ contract, showsMember }: ContractCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, title, memberName, hoursPerWeek } = contract;
  const hoursText = t('hours.perWeek', { hours: formatDecimal(hoursPerWeek, useLanguage()) });
  const rowProps = showsMember
    ? { leading: <Avatar name={memberName} />, title: memberName, subtitle: title }
    : { leading: <IconTile icon="briefcase-clock-outline" />, title, subtitle: hoursText };
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Contract', { id })} style={styles.content}>
        <ListRow {...rowProps} hasChevron />
        <WeekProgress
          label={t('hours.thisWeek')}
          hours={contract.currentWeekHours}
          contractHours={hoursPerWeek}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xs } });
