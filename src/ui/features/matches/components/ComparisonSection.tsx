import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  getScoreOutcome,
  type FixtureSide,
  type MatchDetail,
  type TeamPerformance,
  type TeamResult,
} from '@stickside/contract';
import { Caption, Inline, ListRow, RowGroup, Section, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import { RecentOutcomes } from '@ui/shared/teams/RecentOutcomes';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

/** A team's position and name, with its last results or else its record from the table. */
function PerformanceRow({
  side,
  standing,
  recentOutcomes,
}: TeamPerformance & { side: FixtureSide }): ReactNode {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  return (
    <ListRow
      leading={
        standing && (
          <Typography weight="semiBold" color="textMuted" style={styles.position}>
            {formatOrdinal(standing.position)}
          </Typography>
        )
      }
      title={
        <Inline wraps gap="xs" style={styles.team}>
          <TeamName {...side} />
          <RecentOutcomes outcomes={recentOutcomes} />
          {standing && recentOutcomes.length === 0 && (
            <Caption role="img" aria-label={t('performance.recordLabel', standing)}>
              {t('performance.record', standing)}
            </Caption>
          )}
        </Inline>
      }
    />
  );
}

interface PreviousMatchRowProps {
  result: TeamResult;
  /** Names the side that `result` refers to, in an internal match. */
  teamName?: string;
}

function PreviousMatchRow({ result, teamName }: PreviousMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const { id, goalsFor, goalsAgainst } = result;
  const outcome = getScoreOutcome(goalsFor, goalsAgainst);
  return (
    <ListRow
      icon="history"
      title={t(`performance.previousMatch.${outcome}`, { goalsFor, goalsAgainst })}
      subtitle={joinDetails(
        teamName,
        t(`activities.venues.${result.isHome ? 'home' : 'away'}`),
        formatDate(result.startsAt),
        result.isPractice && t('activities.practiceMatch'),
      )}
      onPress={() => navigation.push('MatchDetail', { id })}
    />
  );
}

/** The Form section: a row for each team of which anything is known, and their previous match. */
export function ComparisonSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { comparison, fixture } = match;
  if (!comparison) return null;
  const knownVenues = (['home', 'away'] as const).filter(
    venue =>
      comparison[venue].standing !== undefined || comparison[venue].recentOutcomes.length > 0,
  );
  if (knownVenues.length === 0 && !comparison.previousMatch) return null;
  return (
    <Section
      size="large"
      title={t('performance.heading')}
      detail={match.status === 'played' ? t('performance.beforeMatch') : undefined}
    >
      <RowGroup>
        {knownVenues.map(venue => (
          <PerformanceRow key={venue} side={fixture[venue]} {...comparison[venue]} />
        ))}
        {comparison.previousMatch && (
          <PreviousMatchRow
            result={comparison.previousMatch}
            teamName={match.opponentTeamId ? match.team?.name : undefined}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: spacing.xxl },
  team: { justifyContent: 'space-between' },
});
