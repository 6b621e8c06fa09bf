import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingPotEntry } from '@data/PotEntrySender';
import { calculateTotalCents, isRound } from '@domain/pot';
import type { Pot } from '@stickside/contract';
import {
  Button,
  Caption,
  IconTile,
  Inline,
  ListRow,
  RowGroup,
  Section,
} from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';

import {
  useDiscardEntryMutation,
  useSendEntryMutation,
  useUnconfirmedEntries,
} from '../hooks/entryQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';

export function UnconfirmedEntries({ pot }: { pot: Pot }): ReactNode {
  const { t } = useTranslation();
  const entries = useUnconfirmedEntries(pot);
  if (entries.length === 0) return null;
  return (
    <Section title={t('pot.unconfirmed')} size="large">
      <Caption>{t('pot.unconfirmedHint')}</Caption>
      <RowGroup>
        {entries.map(entry => (
          <UnconfirmedRow key={entry.body.id} pot={pot} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

function UnconfirmedRow({ pot, entry }: { pot: Pot; entry: PendingPotEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDay, formatDate } = useFormatters();
  const { formatAmount, formatEntry } = usePotFormatters();
  const retryMutation = useSendEntryMutation('retry');
  const discardMutation = useDiscardEntryMutation();
  const { body, createdAt } = entry;
  return (
    <View>
      <ListRow
        leading={<IconTile icon="cloud-alert" tone="danger" />}
        title={formatEntry(body)}
        subtitle={joinDetails(
          isRound(body)
            ? t('pot.teamRound.forTeam')
            : pot.members.find(member => member.memberId === body.memberId)?.name,
          formatRelativeDay(createdAt) ?? formatDate(createdAt),
          formatTime(createdAt),
        )}
        trailing={formatAmount(Math.abs(calculateTotalCents(body)))}
      />
      <Inline wraps style={styles.actions}>
        <Button
          label={t('pot.discard')}
          variant="plain"
          size="small"
          isLoading={discardMutation.isPending}
          isDisabled={retryMutation.isPending}
          onPress={() => discardMutation.mutate(body)}
        />
        <Button
          label={t('common.retry')}
          variant="soft"
          size="small"
          isLoading={retryMutation.isPending}
          isDisabled={discardMutation.isPending}
          onPress={() => retryMutation.mutate(body)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
