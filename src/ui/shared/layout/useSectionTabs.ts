import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import {
  AccessibilityInfo,
  type NativeScrollEvent,
  type ScrollView,
  type Text,
  type View,
} from 'react-native';

import type { Choice } from '../components';
import { spacing } from '../theme';
import type { RegisterHeading } from './TabSection';

/** The space between the fixed header and a heading after a tab press. */
const headingMargin = spacing.md + spacing.sm;

/** A tab becomes active this far before its scroll offset. */
const activationDistance = 80;

interface SectionTabs {
  /** The first tab, and each other tab whose `TabSection` has a heading. */
  visibleTabs: Choice<string>[];
  activeTab: string | undefined;
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child, which must call `measureHeadings` on layout. */
  contentViewRef: RefObject<View | null>;
  registerHeading: RegisterHeading;
  measureHeadings: () => void;
  scrollToTab: (tab: string) => void;
  updateActiveTab: (event: NativeScrollEvent) => void;
}

/**
 * Connects `tabs` to the scroll offset, in both directions. The first tab is the top of the page.
 * `headerHeight` is the height of the fixed header that covers the scrolled content.
 */
export function useSectionTabs(tabs: readonly Choice<string>[], headerHeight: number): SectionTabs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);
  const headingTopsRef = useRef(new Map<string, number>());
  const scrollTargetRef = useRef<{ offset: number; remainingDistance: number }>(null);
  const [headings, setHeadings] = useState<{ tab: string; heading: Text }[]>([]);
  const [selectedTab, setSelectedTab] = useState<string>();

  const findHeading = (tab: string): Text | undefined =>
    headings.find(entry => entry.tab === tab)?.heading;
  const visibleTabs = tabs.filter(({ value }, index) => index === 0 || findHeading(value));
  const tabValues = visibleTabs.map(({ value }) => value);

  const registerHeading = useCallback<RegisterHeading>((tab, heading) => {
    const entry = { tab, heading };
    setHeadings(entries => [...entries, entry]);
    return () => setHeadings(entries => entries.filter(other => other !== entry));
  }, []);

  function measureHeadings(): void {
    if (!contentViewRef.current) return;
    for (const tab of tabValues) {
      findHeading(tab)?.measureLayout(contentViewRef.current, (_left, top) => {
        headingTopsRef.current.set(tab, top);
      });
    }
  }
  // New data can move a heading without changing the height of the content.
  useEffect(measureHeadings);

  function getTabOffset(tab: string): number {
    return Math.max(0, (headingTopsRef.current.get(tab) ?? 0) - headerHeight - headingMargin);
  }

  function scrollToTab(tab: string): void {
    const offset = getTabOffset(tab);
    scrollTargetRef.current = { offset, remainingDistance: Infinity };
    setSelectedTab(tab);
    scrollViewRef.current?.scrollTo({ y: offset, animated: true });
    const heading = findHeading(tab);
    if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
  }

  function updateActiveTab(event: NativeScrollEvent): void {
    const offset = event.contentOffset.y;
    const target = scrollTargetRef.current;
    // A pressed tab stays active until the scroll moves away from its offset, which can be out of reach.
    if (target && Math.abs(target.offset - offset) <= target.remainingDistance) {
      target.remainingDistance = Math.abs(target.offset - offset);
      return;
    }
    scrollTargetRef.current = null;
    const maxOffset = Math.floor(event.contentSize.height - event.layoutMeasurement.height);
    const isAtEnd = offset > 0 && Math.ceil(offset) >= maxOffset;
    const measuredTabs = tabValues.filter(tab => headingTopsRef.current.has(tab));
    setSelectedTab(
      measuredTabs
        .filter(tab => isAtEnd || getTabOffset(tab) <= offset + activationDistance)
        .at(-1),
    );
  }

  return {
    visibleTabs,
    activeTab: tabValues.find(tab => tab === selectedTab) ?? tabValues[0],
    scrollViewRef,
    contentViewRef,
    registerHeading,
    measureHeadings,
    scrollToTab,
    updateActiveTab,
  };
}
