import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLocalDate } from '@domain/dates';
import { isVoidable } from '@domain/pot';
import { getFirstName, type PotEntry } from '@stickside/contract';
import { IconButton, Inline, ListRow, Typography } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useCurrentMember, useIsOnline, useNow } from '@ui/shared/runtime';

import { useVoidEntryMutation } from '../hooks/potQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';
import { EntryTile } from './EntryTile';

interface EntryRowProps {
  entry: PotEntry;
  /** Shows the time. By default an entry from before today shows its day. */
  isUnderDayHeader?: boolean;
}

export function EntryRow({ entry, isUnderDayHeader = false }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { formatTime, formatRelativeDay, formatDate } = useFormatters();
  const { formatAmount, formatEntry } = usePotFormatters();
  const { kind, amountCents, createdAt, voided } = entry;
  const loggedByName = entry.isLoggedByCaller ? t('pot.selfName') : entry.loggedByName;
  const voidedByName = entry.isVoidedByCaller ? t('pot.selfName') : entry.voidedByName;
  const isOwn = useCurrentMember().id === entry.memberId;
  const memberName = isOwn ? t('common.you') : (entry.memberName ?? t('pot.deletedMember'));
  const isCredit = kind === 'deposit' && amountCents > 0;
  const amountText = isCredit
    ? `+\u00a0${formatAmount(amountCents)}`
    : formatAmount(-Math.abs(amountCents));
  const showsTime = isUnderDayHeader || getLocalDate(createdAt) === getLocalDate(now);
  const voidedProps = voided && ({ color: 'textMuted', style: styles.voided } as const);

  return (
    <ListRow
      leading={<EntryTile kind={amountCents < 0 ? 'refund' : kind} isVoided={voided} />}
      title={
        <Inline wraps gap="xs" style={styles.titleRow}>
          <Typography weight="medium" {...voidedProps}>
            {formatEntry(entry)}
          </Typography>
          <Typography weight="medium" color={isCredit ? 'present' : 'text'} {...voidedProps}>
            {amountText}
          </Typography>
        </Inline>
      }
      subtitle={joinDetails(
        memberName,
        showsTime ? formatTime(createdAt) : (formatRelativeDay(createdAt) ?? formatDate(createdAt)),
        loggedByName && t('pot.loggedBy', { name: getFirstName(loggedByName) }),
        voided && (voidedByName ? t('pot.voidedBy', { name: voidedByName }) : t('pot.voided')),
        entry.note,
      )}
      action={
        isOnline &&
        isVoidable(entry, now) && (
          <VoidButton
            entryId={entry.id}
            description={joinDetails(formatEntry(entry), memberName, amountText)}
          />
        )
      }
    />
  );
}

function VoidButton({ entryId, description }: { entryId: string; description: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const voidMutation = useVoidEntryMutation();
  return (
    <IconButton
      icon="undo-variant"
      color="textMuted"
      label={t('pot.voidEntry', { entry: description })}
      onPress={() =>
        confirm({
          title: t('pot.voidTitle'),
          message: t('pot.voidMessage', { entry: description }),
          confirmLabel: t('pot.undo'),
          isDestructive: true,
          onConfirm: () => voidMutation.mutate({ params: { id: entryId } }),
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  voided: { textDecorationLine: 'line-through' },
});
