import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { findSquadStatus } from '@domain/activities/squadStatus';
import { getSquadLabel, getSquadTile } from '@ui/shared/attendance/squadLabels';
import { Button, Icon, Inline, Typography } from '@ui/shared/components';
import {
  maxFontScale,
  radii,
  spacing,
  textStyles,
  tones,
  useHasLargeText,
  usePalette,
} from '@ui/shared/theme';

import type { MatchSectionProps } from '../hooks/useMatchActions';

const lineCount = 2;

/** Tells staff whether the squad is complete. Its height is constant, so that an answer moves no row. */
export function SquadBanner({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const status = findSquadStatus(match);
  if (!status) return null;
  const { icon, tone } = getSquadTile(status);
  const { foreground, background } = tones[tone];
  const minHeight = lineCount * textStyles.body.lineHeight * fontScale;
  return (
    <Inline wraps={hasLargeText} style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Inline style={[styles.message, { minHeight }, hasLargeText && styles.wideMessage]}>
        <Icon name={icon} color={foreground} />
        <Typography weight="medium" numberOfLines={lineCount} style={styles.message}>
          {getSquadLabel(t, status)}
        </Typography>
      </Inline>
      {actions.substitutes && (
        <Button
          variant={status.isComplete ? 'surface' : 'primary'}
          size="small"
          label={t('squad.findPlayers')}
          onPress={actions.substitutes.onPress}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
  wideMessage: { minWidth: '100%' },
});
