import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { defineThemedStyles, spacing, touchTargetSize } from '../theme';
import type { Choice } from './ChipGroup';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** iOS has no trait for `tab`, so VoiceOver would read it as plain text. */
const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabStripProps<Value> {
  tabs: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Underlined tabs. They share the width, and wrap when large text does not fit. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role={tabRole}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Typography
              weight="semiBold"
              color={isSelected ? 'primary' : 'textMuted'}
              style={styles.label}
            >
              {tab.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  tabList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: palette.surface,
  },
  selectedTab: { borderColor: palette.primary },
  // Yoga grows a tab from its `minWidth` and CSS from its content, so the content fills that width.
  label: { minWidth: touchTargetSize - 2 * spacing.xs, textAlign: 'center' },
}));
