import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NameSegment } from '@domain/matches/fixtureNames';

import { Typography } from '../components';

interface NameLineProps extends Omit<ComponentProps<typeof Typography>, 'children' | 'style'> {
  segments: readonly NameSegment[];
}

/** Draws `segments` as one line. Only a truncatable segment gets an ellipsis; another one wraps. */
export function NameLine({ segments, role, ...textProps }: NameLineProps): ReactNode {
  return (
    <View accessible={role !== undefined} role={role} style={styles.line}>
      {segments.map(({ text, isTruncatable }, index) => (
        <Typography
          key={index}
          {...textProps}
          numberOfLines={isTruncatable ? 1 : undefined}
          style={isTruncatable ? styles.truncatable : styles.complete}
        >
          {index > 0 ? `\u00a0${text}` : text}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  truncatable: { flexShrink: 1 },
  complete: { flexShrink: 0, maxWidth: '100%' },
});
