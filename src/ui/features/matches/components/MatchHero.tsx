import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMatchOutcome } from '@domain/matches/matchOutcome';
import type { ActivitySummary, Fixture } from '@stickside/contract';
import { Inline, Stack, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';

import { HeroSide } from './HeroSide';

/** Both teams in home and away order, around the start time or the score. */
export function MatchHero({
  match,
  fixture,
}: {
  match: ActivitySummary;
  fixture: Fixture;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDay, formatWeekdayAndDate } = useFormatters();
  const { status, startsAt, scoreHome, scoreAway } = match;
  const isPlayed = status === 'played';
  const outcome = getMatchOutcome(match);
  const resultLabel = t(outcome ? `activities.outcomes.${outcome}` : 'matches.finalScore');
  const overline = isPlayed ? resultLabel : formatRelativeDay(startsAt);
  return (
    <Inline gap="xs">
      <HeroSide side={fixture.home} />
      <Stack accessible gap="xs" style={styles.centre}>
        {overline ? (
          <Typography variant="label" color="onHeroMuted" align="center">
            {overline}
          </Typography>
        ) : null}
        {isPlayed || match.isTimeKnown ? (
          <Typography
            variant="display"
            color="onHero"
            style={status === 'cancelled' && styles.strikethrough}
          >
            {isPlayed ? t('matches.score', { scoreHome, scoreAway }) : formatTime(startsAt)}
          </Typography>
        ) : (
          <Typography
            weight="semiBold"
            color="onHero"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.timeUnknown}
          >
            {t('activities.timeUnknown')}
          </Typography>
        )}
        <Typography
          variant="caption"
          color="onHeroMuted"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {formatWeekdayAndDate(startsAt)}
        </Typography>
      </Stack>
      <HeroSide side={fixture.away} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', maxWidth: '42%' },
  timeUnknown: { maxWidth: 100 },
  strikethrough: { textDecorationLine: 'line-through' },
});
