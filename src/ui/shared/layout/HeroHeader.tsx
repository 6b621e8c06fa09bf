import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Inline, PitchLines, Stack, Typography } from '../components';
import { defineThemedStyles, spacing, touchTargetSize } from '../theme';
import { BackButton } from './TitleHeader';

export interface HeroBarProps {
  /** Text, or an element such as a `TeamName`. */
  title?: ReactNode;
  /** An `IconButton` or a `MenuButton`, in the colour `onHero`. */
  action?: ReactNode;
}

/** The status bar's inset, then a back button, a title and an action, on a transparent background. */
export function HeroBar({ title, action }: HeroBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <BackButton color="onHero" />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Typography
            role="heading"
            variant="subheading"
            color="onHero"
            align="center"
            numberOfLines={1}
            style={styles.titleText}
          >
            {title}
          </Typography>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Inline>
  );
}

/** A `hero` background with pitch lines. `bar` goes above its padded children. */
export function HeroBackground({
  bar,
  children,
}: {
  bar: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <PitchLines />
      {bar}
      {children ? (
        <Stack gap="xs" style={styles.content}>
          {children}
        </Stack>
      ) : null}
    </View>
  );
}

/** A fixed hero header. `DetailScreen` has a scrolling one. */
export function HeroHeader({
  children,
  ...barProps
}: HeroBarProps & { children?: ReactNode }): ReactNode {
  return <HeroBackground bar={<HeroBar {...barProps} />}>{children}</HeroBackground>;
}

export const heroBarHeight = 48;

const useStyles = defineThemedStyles(palette => ({
  background: { backgroundColor: palette.hero },
  bar: { height: heroBarHeight, paddingHorizontal: spacing.xs },
  title: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  titleText: { flexShrink: 1 },
  action: { minWidth: touchTargetSize, flexDirection: 'row' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
