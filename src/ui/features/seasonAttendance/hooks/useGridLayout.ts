import { useWindowDimensions } from 'react-native';

import { maxFontScale, spacing, touchTargetSize } from '@ui/shared/theme';

const minNameWidth = 104;
const dateWidth = 30;
const totalWidth = 60;
/** The screen's padding and the card's border, on both sides. */
const horizontalInset = 2 * (spacing.lg + 1);

export interface GridLayout {
  rowHeight: number;
  dateWidth: number;
  totalWidth: number;
  /** The number of date columns that fit between the names and the totals. It can be 0. */
  visibleDateCount: number;
}

/** The columns scroll separately, so their rows align only with a fixed height. */
export function useGridLayout(dateCount: number): GridLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScale);
  const freeWidth = (width - horizontalInset) / scale - minNameWidth - totalWidth;
  return {
    rowHeight: Math.round(touchTargetSize * scale),
    dateWidth: Math.round(dateWidth * scale),
    totalWidth: Math.round(totalWidth * scale),
    visibleDateCount: Math.min(Math.max(Math.floor(freeWidth / dateWidth), 0), dateCount),
  };
}
