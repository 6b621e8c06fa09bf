import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PitchLines, TabStrip, type Choice } from '../components';
import { defineThemedStyles, usePalette } from '../theme';
import { HeroBackground, HeroBar, heroBarHeight, type HeroBarProps } from './HeroHeader';
import { OfflineBar } from './OfflineBar';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { PaddedContent } from './ScrollContent';
import { RegisterHeadingContext } from './TabSection';
import { usePullToRefresh } from './usePullToRefresh';
import { useSectionTabs } from './useSectionTabs';

interface DetailScreenProps<Data> extends HeroBarProps {
  /** Replaces `title` once the hero has scrolled under the bar. */
  scrolledTitle?: ReactNode;
  /** Also rendered while `query` loads, so pass the list's summary when it is available. */
  hero: ReactNode;
  /** The first tab scrolls to the top, and each other tab to its `TabSection` in `children`. */
  tabs?: readonly Choice<string>[];
  query: UseQueryResult<Data>;
  footer?: ReactNode;
  /** Called when the user pulls to refresh. */
  onRefresh?: () => void;
  onTouchStart?: () => void;
  children: (data: Data) => ReactNode;
}

/** A screen whose `hero` scrolls under a fixed title bar. Its tabs and Offline bar stop under that bar. */
export function DetailScreen<Data>({
  title,
  scrolledTitle = title,
  action,
  hero,
  tabs = [],
  query,
  footer,
  onRefresh,
  onTouchStart,
  children,
}: DetailScreenProps<Data>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const barHeight = useSafeAreaInsets().top + heroBarHeight;
  const refreshProps = usePullToRefresh(query, onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const [heroHeight, setHeroHeight] = useState(barHeight);
  const [subheaderHeight, setSubheaderHeight] = useState(0);
  const sectionTabs = useSectionTabs(tabs, barHeight + subheaderHeight);
  const hasTabs = sectionTabs.visibleTabs.length > 1;

  function handleScroll(event: NativeScrollEvent): void {
    setIsScrolled(event.contentOffset.y > 0);
    setIsPinned(event.contentOffset.y > heroHeight - barHeight);
    if (hasTabs) sectionTabs.updateActiveTab(event);
  }

  // While `isPinned`, this is in the fixed header. `stickyHeaderIndices` has no offset for the
  // title bar, and its transform makes Android drop presses (react-native issue 51763).
  const subheader = (
    <View onLayout={event => setSubheaderHeight(event.nativeEvent.layout.height)}>
      {hasTabs && (
        <TabStrip
          tabs={sectionTabs.visibleTabs}
          value={sectionTabs.activeTab}
          onChange={sectionTabs.scrollToTab}
        />
      )}
      <OfflineBar />
    </View>
  );
  return (
    <Screen hasHero footer={footer}>
      <View style={styles.header}>
        <View style={isScrolled && styles.scrolledBar}>
          {isPinned && <PitchLines />}
          <HeroBar title={isScrolled ? scrolledTitle : title} action={action} />
        </View>
        {isPinned && subheader}
      </View>
      <View style={styles.overscroll} />
      <ScrollView
        ref={sectionTabs.scrollViewRef}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent)}
        onTouchStart={onTouchStart}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={palette.onHero}
            progressViewOffset={barHeight}
            style={styles.refreshControl}
          />
        }
      >
        <View
          ref={sectionTabs.contentViewRef}
          onLayout={sectionTabs.measureHeadings}
          style={styles.content}
        >
          <View onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}>
            <HeroBackground bar={<View style={{ height: barHeight }} />}>{hero}</HeroBackground>
          </View>
          {isPinned ? <View style={{ height: subheaderHeight }} /> : subheader}
          <RegisterHeadingContext value={sectionTabs.registerHeading}>
            <QueryContent query={query}>
              {data => <PaddedContent>{children(data)}</PaddedContent>}
            </QueryContent>
          </RegisterHeadingContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = defineThemedStyles(palette => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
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
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, backgroundColor: palette.background },
}));
