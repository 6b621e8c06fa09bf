import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

/** A scrolling row of chips, for the `filter` of an `AdminList`. */
export function FilterChips<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactNode {
  return (
    <View style={styles.chips}>
      <ChipGroup isScrollable {...props} />
    </View>
  );
}

// The negative margin cancels the header's padding, so that the chips scroll to the screen's edge.
const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.lg } });
