import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { spacing, useHasLargeText } from '../theme';
import { Inline, Stack } from './Stack';
import { Caption, Typography } from './Typography';

/** The ref of each section heading below the provider. */
export const HeadingRefContext = createContext<Ref<Text>>(null);

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a date or a count. */
  detail?: string;
  /** `large` is for detail screens, and `small` for lists and menus. */
  size?: 'large' | 'small';
  action?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  size = 'small',
  action,
}: SectionHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const headingRef = useContext(HeadingRefContext);
  return (
    <Inline wraps={hasLargeText} style={styles.header}>
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Typography
          ref={headingRef}
          role="heading"
          variant={size === 'large' ? 'heading' : 'subheading'}
          style={styles.title}
        >
          {title}
        </Typography>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {action}
    </Inline>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Stack>
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  wideTexts: { minWidth: '55%' },
  title: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
