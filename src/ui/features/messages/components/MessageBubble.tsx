import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { MessageRow } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';
import { Avatar, IconButton, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { LinkedText } from '@ui/shared/links/LinkedText';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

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
  const { formatTime, formatDayHeading } = useFormatters();
  const { author, body, createdAt, isOwn, isDeleted } = message;
  const isFilled = isOwn && !isDeleted;
  const filledTextColor = isFilled ? 'onPrimary' : undefined;
  const showsAuthor = isFirstOfGroup && !isOwn;
  const time = formatTime(createdAt);

  function openMenu(): void {
    Keyboard.dismiss();
    onOpenMenu(message);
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
        <View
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
            <Typography color="textMuted">{t('messages.deleted')}</Typography>
          ) : (
            <LinkedText
              text={body}
              color={filledTextColor}
              linkColor={filledTextColor}
              selectable={false}
              onLongPress={openMenu}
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
        </View>
        {!isDeleted && (
          <IconButton
            icon="dots-vertical"
            color="outline"
            label={t('messages.actions', { message: getMessageTitle(t, message), time })}
            onPress={openMenu}
          />
        )}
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
  row: { flexDirection: 'row', paddingTop: spacing.xs },
  ownRow: { flexDirection: 'row-reverse' },
  firstRow: { paddingTop: spacing.md },
  avatar: { width: 44 },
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
