import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { FixtureSide, RecentResult } from '@stickside/contract';
import { ResultScore, ResultTeam } from '@ui/shared/activities/list/ResultParts';
import { useOpenActivity } from '@ui/shared/activities/list/useOpenActivity';
import { Card, Inline, Touchable, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useTeamMarker } from '@ui/shared/teams/useTeamMarker';
import { spacing } from '@ui/shared/theme';

/** In points at the default text size. */
const baseCardWidth = 232;

/** Leaves the edge of the next card visible. */
const maxCardWidthRatio = 0.8;

/** Returns the current position of each personal or favourite team in `result`: "now 1st". */
function usePositionLabel({ fixture, positions }: RecentResult): string | undefined {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const homeMarker = useTeamMarker(fixture?.home.teamId ?? null);
  const awayMarker = useTeamMarker(fixture?.away.teamId ?? null);
  const [first, second] = [homeMarker && positions?.home, awayMarker && positions?.away]
    .filter(position => position !== undefined)
    .map(formatOrdinal);
  if (second) return t('home.currentPositions', { first, second });
  return first && t('home.currentPosition', { position: first });
}

interface ScoreLineProps {
  side: FixtureSide;
  score: number;
  opposingScore: number;
}

function ScoreLine({ side, score, opposingScore }: ScoreLineProps): ReactNode {
  return (
    <Inline gap="lg" style={styles.scoreLine}>
      <ResultTeam side={side} />
      <ResultScore score={score} opposingScore={opposingScore} />
    </Inline>
  );
}

function ResultCard({ result, width }: { result: RecentResult; width?: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const openActivity = useOpenActivity();
  const positionLabel = usePositionLabel(result);
  const { fixture, startsAt, isPractice, scoreHome = 0, scoreAway = 0 } = result;
  if (!fixture) return null;
  return (
    <Card style={{ width }}>
      <Touchable onPress={() => openActivity(result)} style={styles.cardContent}>
        <Typography variant="label" color="textMuted" style={styles.overline}>
          {joinDetails(
            formatDayHeading(startsAt),
            isPractice && t('activities.practiceMatch'),
            positionLabel,
          )}
        </Typography>
        <ScoreLine side={fixture.home} score={scoreHome} opposingScore={scoreAway} />
        <ScoreLine side={fixture.away} score={scoreAway} opposingScore={scoreHome} />
      </Touchable>
    </Card>
  );
}

/** One row of cards, so that its height does not grow with the number of `results`. */
export function RecentResults({ results }: { results: RecentResult[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [firstResult, secondResult] = results;
  if (firstResult && !secondResult) return <ResultCard result={firstResult} />;
  const cardWidth = Math.min(baseCardWidth * fontScale, width * maxCardWidthRatio);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.cards}
    >
      {results.map(result => (
        <ResultCard key={result.id} result={result} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the list's padding, to the screen's edges.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  cardContent: { flexGrow: 1, gap: 2, padding: spacing.md },
  overline: { marginBottom: 2, textTransform: 'uppercase' },
  scoreLine: { justifyContent: 'space-between' },
});
