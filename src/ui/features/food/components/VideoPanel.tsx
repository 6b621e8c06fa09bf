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
  // The player is unmounted while `isFocused` is false, which stops its audio.
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(true);

  // With the player and the keyboard both visible, the web view is too short for its focused input.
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
