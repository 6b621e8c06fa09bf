import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  const overline = isPlayed ? t('matches.finalScore') : formatRelativeDay(startsAt);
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
            style={status === 'cancelled' && styles.struck}
          >
            {isPlayed ? t('matches.score', { scoreHome, scoreAway }) : formatTime(startsAt)}
          </Typography>
        ) : (
          <Typography variant="subheading" color="onHero" align="center">
            {t('activities.timeUnknown')}
          </Typography>
        )}
        <Typography variant="caption" color="onHeroMuted" align="center">
          {formatWeekdayAndDate(startsAt)}
        </Typography>
      </Stack>
      <HeroSide side={fixture.away} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', maxWidth: '42%' },
  struck: { textDecorationLine: 'line-through' },
});
