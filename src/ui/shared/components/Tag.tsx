import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.tag, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography variant="label" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 22, maxWidth: '100%', paddingHorizontal: spacing.sm, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
