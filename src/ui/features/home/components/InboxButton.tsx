import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

import { useUnreadNotificationCount } from '../hooks/homeQueries';

const maxBadgeCount = 99;

/** The bell, with the number of unread notifications. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Touchable
      aria-label={t('inbox.open', { unreadCount })}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="bell-outline" color="text" />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="label"
            color="surface"
            weight="extraBold"
            maxFontSizeMultiplier={1.2}
          >
            {unreadCount > maxBadgeCount ? `${maxBadgeCount}+` : unreadCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineThemedStyles(palette => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.absent,
  },
}));
