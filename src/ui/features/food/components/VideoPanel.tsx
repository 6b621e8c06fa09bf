import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, IconTile, ListRow } from '@ui/shared/components';
import { useIsOnline } from '@ui/shared/runtime';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

import { Video } from './Video';

/** The club's video above the ordering page. It collapses to give the page the whole screen. */
export function VideoPanel({ videoId }: { videoId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Unmounting the player stops its sound under another screen.
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(true);

  // The video and the keyboard together leave no room for the page's field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setIsExpanded(false));
    return () => subscription.remove();
  }, []);

  if (!isOnline) return null;
  return (
    <View style={styles.panel}>
      <ListRow
        leading={<IconTile icon="play-circle-outline" />}
        title={t('food.video')}
        subtitle={t(isExpanded ? 'food.hideVideo' : 'food.showVideo')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        hasChevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && isFocused && <Video key={videoId} videoId={videoId} />}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  panel: {
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
