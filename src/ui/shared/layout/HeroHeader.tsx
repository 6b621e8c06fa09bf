import { useState, type ReactNode } from 'react';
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
  const [actionWidth, setActionWidth] = useState(touchTargetSize);
  return (
    <Inline style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <BackButton color="onHero" />
      <View style={styles.title}>
        {/* Centres the title beside a wide `action`, as far as the title leaves space. */}
        <View style={[styles.spacer, { maxWidth: Math.max(0, actionWidth - touchTargetSize) }]} />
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
      <View
        onLayout={event => setActionWidth(event.nativeEvent.layout.width)}
        style={styles.action}
      >
        {action}
      </View>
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
  spacer: { flexGrow: 1 },
  titleText: { flexShrink: 1 },
  action: { minWidth: touchTargetSize, flexDirection: 'row' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
