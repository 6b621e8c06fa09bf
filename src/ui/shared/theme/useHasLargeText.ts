import { useWindowDimensions } from 'react-native';

/** Whether the system's text size is above 130%, where a text and a button rarely fit one line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
