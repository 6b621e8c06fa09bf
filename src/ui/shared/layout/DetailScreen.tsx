import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineThemedStyles, usePalette } from '../theme';
import { HeroBackground, HeroBar, heroBarHeight, type HeroBarProps } from './HeroHeader';
import { OfflineBar } from './OfflineBar';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { PaddedContent } from './ScrollContent';
import { usePullToRefresh } from './usePullToRefresh';

interface DetailScreenProps<Data> extends HeroBarProps {
  /** Replaces `title` once the hero has scrolled under the bar. */
  scrolledTitle?: ReactNode;
  /** Also rendered while `query` loads, so pass the list's summary when it is available. */
  hero: ReactNode;
  query: UseQueryResult<Data>;
  footer?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen whose `hero` scrolls under a fixed title bar. */
export function DetailScreen<Data>({
  title,
  scrolledTitle = title,
  action,
  hero,
  query,
  footer,
  children,
}: DetailScreenProps<Data>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const barHeight = useSafeAreaInsets().top + heroBarHeight;
  const refreshProps = usePullToRefresh(query);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen hasHero footer={footer}>
      <View style={[styles.bar, isScrolled && styles.scrolledBar]}>
        <HeroBar title={isScrolled ? scrolledTitle : title} action={action} />
        {isScrolled && <OfflineBar />}
      </View>
      <View style={styles.overscroll} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={palette.onHero}
            progressViewOffset={barHeight}
            style={styles.refreshControl}
          />
        }
      >
        <HeroBackground bar={<View style={{ height: barHeight }} />}>{hero}</HeroBackground>
        <OfflineBar />
        <QueryContent query={query}>
          {data => <PaddedContent>{children(data)}</PaddedContent>}
        </QueryContent>
      </ScrollView>
    </Screen>
  );
}

const useStyles = defineThemedStyles(palette => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  scrolledBar: { backgroundColor: palette.hero },
  // iOS shows this while the content is pulled down.
  overscroll: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: palette.hero,
  },
  // iOS draws the spinner behind the content, and `progressViewOffset` moves it under the hero.
  refreshControl: { zIndex: 1 },
  scrollContent: { flexGrow: 1, backgroundColor: palette.background },
}));
