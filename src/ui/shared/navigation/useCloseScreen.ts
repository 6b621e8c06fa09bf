import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the screen after a response. It does nothing once the screen has
 * lost focus, because `goBack` would then close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
