import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@ui/shared/components';
import { useServices } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing, usePalette } from '@ui/shared/theme';

/** YouTube's minimum for an embedded player, and about 16:9 on a phone. */
const playerHeight = 200;

export function Video({ videoId }: { videoId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { VideoPlayer } = useServices().views;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <View style={styles.frame}>
      {status === 'failed' ? (
        <EmptyState
          icon="video-off-outline"
          message={t('food.videoFailed')}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
        />
      ) : (
        <VideoPlayer
          videoId={videoId}
          height={playerHeight}
          accessibilityLabel={t('food.video')}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={palette.primary}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        />
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  frame: {
    minHeight: playerHeight,
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.background,
  },
  overlay: { backgroundColor: palette.subtle },
}));
