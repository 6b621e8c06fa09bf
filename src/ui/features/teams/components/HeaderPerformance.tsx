import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeamPerformance } from '@stickside/contract';
import { Caption, Inline, Stack, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { RecentOutcomes } from '@ui/shared/teams/RecentOutcomes';

/** Larger text would be wider than the five results, and leave too little for the team's name. */
const maxTextScale = 1.3;

/** The team's position above its last results, in the green header. */
export function HeaderPerformance({ standing, recentOutcomes }: TeamPerformance): ReactNode {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  return (
    <Stack gap="xs" style={styles.column}>
      {standing && (
        <Inline accessible gap="xs" style={styles.position}>
          <Typography variant="heading" color="onHero" maxFontSizeMultiplier={maxTextScale}>
            {formatOrdinal(standing.position)}
          </Typography>
          <Caption color="onHeroMuted" maxFontSizeMultiplier={maxTextScale}>
            {t('performance.teamCount', standing)}
          </Caption>
        </Inline>
      )}
      <RecentOutcomes outcomes={recentOutcomes} isOnHero />
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  position: { alignItems: 'baseline' },
});
