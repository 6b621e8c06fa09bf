import { useContext, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Stack } from '../components';
import { spacing } from '../theme';
import { ContentInsetContext } from './bottomInset';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';
import { usePullToRefresh, type RefreshableQuery } from './usePullToRefresh';

interface ContentProps {
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Keeps its children clear of the screen's edges and the home bar. */
export function PaddedContent({ gap, children }: ContentProps): ReactNode {
  const paddingBottom = useContext(ContentInsetContext) + spacing.lg;
  return (
    <Stack gap={gap} style={[styles.content, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

/** The scrolling body of a screen or sheet. With `query` it has pull to refresh. */
export function ScrollContent({
  query,
  ...contentProps
}: ContentProps & { query?: RefreshableQuery }): ReactNode {
  const refreshProps = usePullToRefresh(query);
  const { scrollViewProps, contentViewProps } = useFocusedFieldScroll();
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={query && <RefreshControl {...refreshProps} />}
    >
      <View {...contentViewProps}>
        <PaddedContent {...contentProps} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
