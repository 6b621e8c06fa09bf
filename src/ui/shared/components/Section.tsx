import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useHasLargeText } from '../theme';
import { Inline, Stack } from './Stack';
import { Caption, Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a date or a count. */
  detail?: string;
  /** `large` is for detail screens, and `small` for lists and menus. */
  size?: 'large' | 'small';
  action?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  size = 'small',
  action,
}: SectionHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Inline wraps={hasLargeText} style={styles.header}>
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Typography
          role="heading"
          variant={size === 'large' ? 'heading' : 'subheading'}
          style={styles.title}
        >
          {title}
        </Typography>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {action}
    </Inline>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Stack>
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  wideTexts: { minWidth: '55%' },
  title: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
