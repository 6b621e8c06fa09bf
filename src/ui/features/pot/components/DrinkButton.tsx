import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import uuid from 'react-native-uuid';

import type { Drink } from '@domain/pot';
import { Caption, Card, Touchable, Typography } from '@ui/shared/components';
import { spacing, usePalette } from '@ui/shared/theme';

import { useSendEntryMutation } from '../hooks/entryQueries';
import { usePotFormatters } from '../hooks/usePotFormatters';
import { EntryTile } from './EntryTile';

/** The width at a `fontScale` of 1. At larger scales each button wraps to its own row. */
const minWidth = 130;

/** Logs one unit for each tap, also while an earlier request is pending. */
export function DrinkButton({ teamId, drink }: { teamId: string; drink: Drink }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { formatAmount, formatLogAction } = usePotFormatters();
  const { mutate, isPending } = useSendEntryMutation('create');
  const values = { teamId, kind: drink.kind, units: 1, expectedPriceCents: drink.priceCents };
  return (
    <Touchable
      aria-label={formatLogAction(drink, 1)}
      aria-busy={isPending}
      onPress={() => mutate({ ...values, id: uuid.v4() })}
      style={{ flexGrow: 1, flexBasis: minWidth * Math.min(fontScale, 2) }}
    >
      <Card style={styles.card}>
        <EntryTile kind={drink.kind} />
        <Typography variant="subheading">+ {t(`pot.${drink.kind}`)}</Typography>
        <Caption>{formatAmount(drink.priceCents)}</Caption>
        {isPending && (
          <ActivityIndicator aria-hidden color={palette.primary} style={styles.spinner} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  spinner: { position: 'absolute', top: spacing.md, right: spacing.md },
});
