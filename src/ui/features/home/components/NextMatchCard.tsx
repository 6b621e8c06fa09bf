import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStarted } from '@domain/activities/nextMatch';
import { getMatchVenue } from '@domain/matches/matchVenue';
import type { AgendaItem } from '@stickside/contract';
import { useOpenActivity } from '@ui/shared/activities/list/useOpenActivity';
import { Icon, Inline, PitchLines, Stack, Touchable, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useNow } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { defineThemedStyles, radii, spacing, useHasLargeText } from '@ui/shared/theme';

import { useNextMatchLines, type InfoLineProps } from '../hooks/useNextMatchLines';
import { FamilyAttendance } from './FamilyAttendance';

function Overline({ match }: { match: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRunning = hasStarted(match, useNow());
  const venue = getMatchVenue(match);
  return (
    <Typography variant="label" color="onHeroMuted" style={styles.overline}>
      {joinDetails(
        t(isRunning ? 'home.runningMatch' : 'home.nextMatch'),
        venue && t(`activities.venues.${venue}`),
        match.isPractice && t('activities.practiceMatch'),
      )}
    </Typography>
  );
}

function FixtureAndTime({ match }: { match: AgendaItem }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Stack : Inline;
  return (
    <Container gap={hasLargeText ? 'sm' : 'lg'}>
      {match.fixture && (
        <Stack gap="xs" style={!hasLargeText && styles.growing}>
          <TeamName {...match.fixture.home} variant="subheading" isOnHero />
          <TeamName {...match.fixture.away} variant="subheading" isOnHero />
        </Stack>
      )}
      {match.isTimeKnown && (
        <Typography variant="title" color="onHero">
          {formatTime(match.startsAt)}
        </Typography>
      )}
    </Container>
  );
}

function InfoLine({ icon, label, isDuty }: InfoLineProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline>
      <Icon name={icon} size={16} color={isDuty ? 'dutyOnHero' : 'onHeroMuted'} />
      <Typography variant="caption" weight="medium" color="onHero" style={styles.growing}>
        {label}
      </Typography>
    </Inline>
  );
}

interface NextMatchCardProps {
  match: AgendaItem;
  presentLabel?: string;
  /** Keyed `Tag` elements. */
  tags: ReactElement[];
}

/** Home's one dark card. Its two halves open the match, and leave the answer buttons outside them. */
export function NextMatchCard({ match, presentLabel, tags }: NextMatchCardProps): ReactNode {
  const styles = useStyles();
  const openActivity = useOpenActivity();
  const lines = useNextMatchLines(match);
  return (
    <View style={styles.card}>
      <PitchLines />
      <Touchable onPress={() => openActivity(match)} style={styles.header}>
        <Overline match={match} />
        <FixtureAndTime match={match} />
      </Touchable>
      <View style={styles.divider} />
      <Inline gap="xs" style={styles.body}>
        <Touchable onPress={() => openActivity(match)} style={styles.lines}>
          {lines.map((line, index) => (
            <InfoLine key={index} {...line} />
          ))}
          {presentLabel !== undefined && (
            <InfoLine icon="account-multiple-outline" label={presentLabel} />
          )}
          {tags.length > 0 && (
            <Inline gap="xs" wraps style={styles.tags}>
              {tags}
            </Inline>
          )}
        </Touchable>
        <FamilyAttendance item={match} isOnHero />
      </Inline>
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: palette.hero },
  header: { gap: spacing.sm, padding: spacing.md },
  overline: { textTransform: 'uppercase' },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: palette.heroSoft },
  body: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
  lines: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  tags: { marginTop: spacing.xs },
  growing: { flex: 1 },
}));
