import { createContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that scrolling content leaves for the home bar: 0 above a tab bar or footer. */
export const ContentInsetContext = createContext(0);

/** Returns the height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsKeyboardOpen(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isKeyboardOpen ? 0 : bottom;
}
