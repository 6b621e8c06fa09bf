import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxEntry } from '@stickside/contract';
import { IconTile, ListRow, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { defineThemedStyles } from '@ui/shared/theme';

import { getEntryTile } from './getEntryTile';

interface InboxRowProps {
  entry: InboxEntry;
  isHighlighted: boolean;
  onPress: () => void;
}

/** A summary has one line for each activity, and keeps its line breaks. */
function formatBody({ body, data }: InboxEntry): string {
  return data.type === 'agenda' ? body : joinDetails(...body.split('\n'));
}

export function InboxRow({ entry, isHighlighted, onPress }: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  // Other bodies are shown in full: their target may be deleted, or unavailable offline.
  const body = entry.data.type === 'news' ? t('notifications.kinds.news') : formatBody(entry);
  const subtitle = joinDetails(body, formatTime(entry.createdAt));
  return (
    <ListRow
      aria-label={joinDetails(isHighlighted && t('inbox.unread'), entry.title, subtitle)}
      leading={<IconTile {...getEntryTile(entry)} />}
      title={<Typography weight={isHighlighted ? 'extraBold' : 'medium'}>{entry.title}</Typography>}
      subtitle={subtitle}
      trailing={isHighlighted && <View style={styles.dot} />}
      hasChevron={!isHighlighted}
      onPress={onPress}
    />
  );
}

const useStyles = defineThemedStyles(palette => ({
  // With its margin it is as wide as the chevron, so the text keeps its line breaks.
  dot: { width: 8, height: 8, margin: 6, borderRadius: 4, backgroundColor: palette.primary },
}));
