import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { PressedControlContext } from '../components';
import { IsCoveredContext } from './layerContexts';

/**
 * Hides `children` from screen readers while `isCovered`. Afterwards it moves the screen reader
 * back to the control that was pressed last, which is the one that opened the layer.
 */
export function CoverableView({
  isCovered,
  children,
  ...viewProps
}: ViewProps & { isCovered: boolean }): ReactNode {
  const isFocused = useIsFocused();
  const pressedControlRef = useRef<RefObject<View | null>>(null);
  const wasCoveredRef = useRef(isCovered);

  useEffect(() => {
    const isUncovered = wasCoveredRef.current && !isCovered;
    wasCoveredRef.current = isCovered;
    if (!isUncovered || !isFocused) return;
    // The native views receive this commit only after the current task.
    const timer = setTimeout(() => {
      const control = pressedControlRef.current?.current;
      if (control) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
    }, 0);
    return () => clearTimeout(timer);
  }, [isCovered, isFocused]);

  return (
    // A flattened view receives no escape gesture, and `aria-hidden` would reparent its children.
    <View collapsable={false} aria-hidden={isCovered} {...viewProps}>
      <IsCoveredContext value={isCovered}>
        <PressedControlContext value={pressedControlRef}>{children}</PressedControlContext>
      </IsCoveredContext>
    </View>
  );
}
