import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { defineThemedStyles, spacing } from '../theme';
import { ContentInsetContext, useBottomInset } from './bottomInset';
import { OfflineBar } from './OfflineBar';
import { ToastHost } from './ToastHost';
import { useStatusBarStyle } from './useStatusBarStyle';

interface ScreenProps {
  /** A `TitleHeader` or a `HeroHeader`, and any fixed content under it, such as tabs. The Offline bar follows it. */
  header?: ReactNode;
  /** Makes the status bar light, for a `HeroHeader`. */
  hasHero?: boolean;
  /** Fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root layout of every screen: status bar, Offline bar, keyboard, safe areas and toasts. */
export function Screen({ header, hasHero = false, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const homeBarInset = useBottomInset();
  const bottomInset = isAboveTabBar ? 0 : homeBarInset;
  const contentInset = footer ? 0 : bottomInset;
  useStatusBarStyle({ hasHero });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {header ? <OfflineBar style={styles.offlineBar} /> : null}
      <View style={styles.content}>
        <ContentInsetContext value={contentInset}>{children}</ContentInsetContext>
        {isFocused && <ToastHost bottomInset={contentInset} />}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  offlineBar: { marginBottom: spacing.sm },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
