import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { MessageRow } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';
import { Avatar, Touchable, Typography } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';
import { LinkedText } from '@ui/shared/links/LinkedText';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

import { useBubbleAccessibility } from '../hooks/useBubbleAccessibility';

const avatarWidth = 44;

export function getMessageTitle(t: TFunction, { isOwn, author }: Message): string {
  return isOwn ? t('messages.ownMessage') : t('messages.messageOf', { name: author.name });
}

export function MessageBubble({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  onOpenMenu,
}: MessageRow & { onOpenMenu: (message: Message) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useToast();
  const { formatTime, formatDayHeading } = useFormatters();
  const { author, body, createdAt, isOwn, isDeleted } = message;
  const isFilled = isOwn && !isDeleted;
  const filledTextColor = isFilled ? 'onPrimary' : undefined;
  const showsAuthor = isFirstOfGroup && !isOwn;
  const time = formatTime(createdAt);
  const text = isDeleted ? t('messages.deleted') : body;
  const accessibilityProps = useBubbleAccessibility(body, openMenu);

  function openMenu(): void {
    onOpenMenu(message);
  }

  function handlePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else showToast({ message: t('messages.longPressHint') });
  }

  return (
    <View>
      {isFirstOfDay && (
        <Typography role="heading" variant="label" color="textMuted" style={styles.day}>
          {formatDayHeading(createdAt)}
        </Typography>
      )}
      <View style={[styles.row, isOwn && styles.ownRow, isFirstOfGroup && styles.firstRow]}>
        <View style={!isOwn && styles.avatar}>
          {showsAuthor && <Avatar name={author.name} photoUrl={author.photoUrl} />}
        </View>
        <Touchable
          role="group"
          aria-label={`${getMessageTitle(t, message)}, ${time}: ${text}`}
          {...(!isDeleted && {
            ...accessibilityProps,
            onPress: handlePress,
            onLongPress: openMenu,
          })}
          style={[
            styles.bubble,
            isFilled && styles.filledBubble,
            isFirstOfGroup && (isOwn ? styles.rightCorner : styles.leftCorner),
          ]}
        >
          {showsAuthor && (
            <Typography variant="caption" weight="semiBold" color="primary">
              {author.name}
            </Typography>
          )}
          {isDeleted ? (
            <Typography color="textMuted">{text}</Typography>
          ) : (
            <LinkedText
              text={body}
              color={filledTextColor}
              linkColor={filledTextColor}
              // Selectable text would handle the long press itself.
              selectable={false}
              onLinkLongPress={openMenu}
            />
          )}
          <Typography
            variant="label"
            weight="regular"
            color={filledTextColor ?? 'textMuted'}
            align="right"
          >
            {time}
          </Typography>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  day: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.subtle,
  },
  row: { flexDirection: 'row', paddingTop: spacing.xs, paddingRight: spacing.xl },
  ownRow: { flexDirection: 'row-reverse', paddingLeft: avatarWidth, paddingRight: 0 },
  firstRow: { paddingTop: spacing.md },
  avatar: { width: avatarWidth },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  filledBubble: { borderColor: palette.primary, backgroundColor: palette.primary },
  leftCorner: { borderTopLeftRadius: spacing.xs },
  rightCorner: { borderTopRightRadius: spacing.xs },
}));
