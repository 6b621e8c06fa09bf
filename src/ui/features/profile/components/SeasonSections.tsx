import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { seasonItemTypeSchema, type RouteOutput } from '@stickside/contract';
import { formatSeasonTotals } from '@ui/shared/attendance/seasonLabels';
import { Caption, Card, Section, Touchable, Typography } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { spacing, useHasLargeText } from '@ui/shared/theme';

/** A section for each team whose totals the user may read. */
export function SeasonSections({ profile }: { profile: RouteOutput<'getMember'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isStacked = useHasLargeText();
  return profile.teams.map(({ id, name }) => {
    const totals = profile.seasonTotals?.find(({ teamId }) => teamId === id);
    if (!totals) return null;
    return (
      <Section
        key={id}
        title={t('seasonAttendance.thisSeason')}
        detail={profile.teams.length > 1 ? name : undefined}
        size="large"
      >
        <View style={[styles.tiles, !isStacked && styles.row]}>
          {seasonItemTypeSchema.options.map(itemType => (
            <Card key={itemType} style={!isStacked && styles.column}>
              <Touchable
                style={styles.tile}
                onPress={() =>
                  navigation.push('SeasonAttendance', {
                    team: { id, name },
                    memberId: profile.id,
                    itemType,
                  })
                }
              >
                <Typography variant="heading">{formatSeasonTotals(t, totals[itemType])}</Typography>
                <Caption>{t(`seasonAttendance.itemTypes.${itemType}`)}</Caption>
              </Touchable>
            </Card>
          ))}
        </View>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { padding: spacing.md },
});
