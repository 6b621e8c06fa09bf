import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineThemedStyles, radii, spacing } from '../theme';

/** A bordered surface. */
export function Card({
  isPadded,
  style,
  ...viewProps
}: ViewProps & { isPadded?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, styles.top, styles.bottom, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

/** A card with a divider between its children. It renders nothing without children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a recycled list, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.top, isLast && styles.bottom]}>{children}</View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  padded: { padding: spacing.md },
  divider: { height: 1, backgroundColor: palette.border },
}));
