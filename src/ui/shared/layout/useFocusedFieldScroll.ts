import { useEffect, useRef, type RefAttributes } from 'react';
import {
  Keyboard,
  type FocusEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';

import { spacing } from '../theme';

/** Keeps a field's label and its hint or error visible too. */
const fieldMargin = spacing.xxl;

interface FocusedFieldScroll {
  scrollViewProps: ScrollViewProps & RefAttributes<ScrollView>;
  /** For the scroll view's only child. */
  contentViewProps: ViewProps & RefAttributes<View>;
}

/**
 * Scrolls the focused field into view once the keyboard has opened. Android does so itself when
 * `KeyboardAvoidingView` shrinks a scroll view; iOS does not.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentViewRef.current) return;
      focusedFieldRef.current?.measureLayout(
        contentViewRef.current,
        (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          // A field that is taller than the viewport is aligned at its top.
          const offset = Math.min(top + height + fieldMargin - viewport.height, top - fieldMargin);
          if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
    },
    contentViewProps: {
      ref: contentViewRef,
      onFocus({ target }) {
        focusedFieldRef.current = target;
      },
      onBlur() {
        focusedFieldRef.current = null;
      },
    },
  };
}
