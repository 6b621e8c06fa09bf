import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchOutcome } from '@stickside/contract';

import { Inline, Typography } from '../components';
import { radii, tones, usePalette } from '../theme';

export const outcomeTones = { won: 'primary', drawn: 'neutral', lost: 'danger' } as const;

const heroOutcomeColors = {
  won: { foreground: 'onBrand', background: 'brand' },
  drawn: tones.hero,
  lost: { foreground: 'onBrand', background: 'absentOnHero' },
} as const;

interface RecentOutcomesProps {
  /** Oldest first. */
  outcomes: MatchOutcome[];
  isOnHero?: boolean;
}

/** A team's last results, each as a letter on a coloured square. */
export function RecentOutcomes({ outcomes, isOnHero }: RecentOutcomesProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (outcomes.length === 0) return null;
  const label = t('performance.recentOutcomes', {
    outcomes: outcomes.map(outcome => t(`activities.outcomes.${outcome}`)).join(', '),
  });
  return (
    <Inline accessible role="img" aria-label={label} gap="xs">
      {outcomes.map((outcome, index) => {
        const colors = isOnHero ? heroOutcomeColors[outcome] : tones[outcomeTones[outcome]];
        return (
          <View
            key={index}
            style={[styles.square, { backgroundColor: palette[colors.background] }]}
          >
            <Typography variant="label" color={colors.foreground} maxFontSizeMultiplier={1.3}>
              {t(`performance.initials.${outcome}`)}
            </Typography>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control / 2,
  },
});
