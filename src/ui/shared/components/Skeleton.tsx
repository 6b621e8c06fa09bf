import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineThemedStyles, radii, spacing } from '../theme';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index} isPadded>
          <Inline gap="md">
            <View style={styles.tile} />
            <Stack style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = defineThemedStyles(palette => ({
  container: { padding: spacing.lg },
  tile: { width: 48, height: 48, borderRadius: radii.control, backgroundColor: palette.subtle },
  lines: { flex: 1 },
  line: { width: '75%', height: 12, borderRadius: radii.full, backgroundColor: palette.subtle },
  shortLine: { width: '45%' },
}));
