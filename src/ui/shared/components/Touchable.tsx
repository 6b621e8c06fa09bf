import {
  createContext,
  createRef,
  useContext,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { touchTargetSize } from '../theme';

/** Receives the ref of the `Touchable` that was pressed last, which is null once that unmounts. */
export const PressedControlContext = createContext(createRef<RefObject<View | null>>());

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44 pt target and press feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const controlRef = useRef<View>(null);
  const pressedControlRef = useContext(PressedControlContext);
  return (
    <Pressable
      ref={controlRef}
      role="button"
      onPress={event => {
        pressedControlRef.current = controlRef;
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchTargetSize, minHeight: touchTargetSize },
  pressed: { opacity: 0.6 },
});
