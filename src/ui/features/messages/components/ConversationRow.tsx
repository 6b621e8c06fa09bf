import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLocalDate } from '@domain/dates';
import { getFirstName, type Conversation, type Message } from '@stickside/contract';
import { Caption, IconTile, Inline, ListRow, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { UnreadTag } from '@ui/shared/messages/UnreadTag';
import { useRootNavigation } from '@ui/shared/navigation';
import { useToday } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const { formatPattern } = useFormatters();
  const { team, lastMessage, unreadCount } = conversation;
  const hasUnread = unreadCount > 0;

  function formatPreview({ isDeleted, isOwn, author, body }: Message): string {
    if (isDeleted) return t('messages.deleted');
    return `${isOwn ? t('common.you') : getFirstName(author.name)}: ${body}`;
  }

  return (
    <ListRow
      leading={<IconTile icon="message-text" tone={hasUnread ? 'primary' : 'neutral'} />}
      title={
        <Inline style={styles.titleRow}>
          <TeamName teamId={team.id} name={team.name} />
          {lastMessage && (
            <Caption>
              {formatPattern(
                lastMessage.createdAt,
                getLocalDate(lastMessage.createdAt) === today ? 'HH:mm' : 'D MMM',
              )}
            </Caption>
          )}
        </Inline>
      }
      subtitle={
        <Inline style={styles.previewRow}>
          <Typography
            variant="caption"
            color={hasUnread ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.preview}
          >
            {lastMessage ? formatPreview(lastMessage) : t('messages.noMessages')}
          </Typography>
          {hasUnread && <UnreadTag count={unreadCount} />}
        </Inline>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Conversation', { teamId: team.id })}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', paddingTop: spacing.xs },
  previewRow: { paddingVertical: spacing.xs },
  preview: { flex: 1 },
});
