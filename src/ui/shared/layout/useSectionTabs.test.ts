import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, type ScrollView, type Text, type View } from 'react-native';

import { useSectionTabs } from './useSectionTabs';

const tabs = ['first', 'second', 'third', 'fourth'].map(value => ({ value, label: value }));
const headingTops = { second: 620, third: 1400, fourth: 1700 };

/** A page of 2,000 pt in a viewport of 800 pt, under a header of 100 pt. */
function renderTabs({ isMeasured = true } = {}) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useSectionTabs(tabs, 100));
  result.current.scrollViewRef.current = { scrollTo } as unknown as ScrollView;
  result.current.contentViewRef.current = {} as unknown as View;
  act(() => {
    for (const [tab, top] of Object.entries(headingTops)) {
      const measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) => {
        if (isMeasured) onSuccess(0, top);
      };
      result.current.registerHeading(tab, { tab, measureLayout } as unknown as Text);
    }
  });
  function emitScroll(...offsets: number[]) {
    for (const y of offsets) {
      act(() =>
        result.current.updateActiveTab({
          contentOffset: { x: 0, y },
          contentSize: { width: 390, height: 2000 },
          layoutMeasurement: { width: 390, height: 800 },
          contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
          zoomScale: 1,
        }),
      );
    }
  }
  const pressTab = (tab: string) => act(() => result.current.scrollToTab(tab));
  return { result, scrollTo, emitScroll, pressTab };
}

describe('useSectionTabs', () => {
  it.each([
    ['first', 0],
    ['second', 500],
  ])('scrolls the %s tab to offset %d', (tab, expectedOffset) => {
    const { scrollTo, pressTab } = renderTabs();

    pressTab(tab);

    expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: true });
  });

  it.each([
    [-120, 'first'],
    [400, 'first'],
    [450, 'second'],
    [1100, 'second'],
    [1199.5, 'fourth'],
  ])('at offset %d activates the %s tab', (offset, expectedTab) => {
    const { result, emitScroll } = renderTabs();

    emitScroll(offset);

    expect(result.current.activeTab).toBe(expectedTab);
  });

  it('activates no tab whose heading is not measured yet', () => {
    const { result, emitScroll } = renderTabs({ isMeasured: false });

    emitScroll(100);

    expect(result.current.activeTab).toBe('first');
  });

  it('keeps a pressed tab active when the page ends before its offset', () => {
    const { result, emitScroll, pressTab } = renderTabs();

    pressTab('third');
    emitScroll(100, 600, 1200, 1200);

    expect(result.current.activeTab).toBe('third');
  });

  it('follows the scroll again once it moves away from the pressed tab', () => {
    const { result, emitScroll, pressTab } = renderTabs();

    pressTab('third');
    emitScroll(600, 1200, 900);

    expect(result.current.activeTab).toBe('second');
  });

  it("moves the screen reader's focus to the heading", () => {
    const { pressTab } = renderTabs();

    pressTab('second');

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(
      expect.objectContaining({ tab: 'second' }),
      'focus',
    );
  });
});
