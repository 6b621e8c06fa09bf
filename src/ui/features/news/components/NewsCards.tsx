import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, getLocalDate } from '@domain/dates';
import type { NationalNewsItem, NewsSummary } from '@stickside/contract';
import {
  Caption,
  Card,
  ClubLogo,
  ClubLogoTile,
  Icon,
  ListRow,
  PitchLines,
  ServerImage,
  Stack,
  Touchable,
  Typography,
} from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { getHostName } from '@ui/shared/links/linkParsing';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession, useToday } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

const thumbnailSize = 56;

/** Returns a formatter of `publishedAt`: "Today", "Yesterday", a weekday within 7 days, or a date. */
function useFormatPublicationDay(): (publishedAt: string) => string {
  const { formatRelativeDay, formatPattern, formatDate } = useFormatters();
  const today = useToday();
  return publishedAt => {
    const day = getLocalDate(publishedAt);
    const isInPastWeek = day > addDays(today, -7) && day < today;
    return formatRelativeDay(day) ?? (isInPastWeek ? formatPattern(day, 'dddd') : formatDate(day));
  };
}

function useNewsCard(item: NewsSummary): { details: string; openItem: () => void } {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatPublicationDay = useFormatPublicationDay();
  return {
    details: joinDetails(
      formatPublicationDay(item.publishedAt),
      item.attachmentCount > 0 && t('news.attachmentCount', { count: item.attachmentCount }),
    ),
    openItem: () => navigation.navigate('NewsDetail', { id: item.id, summary: item }),
  };
}

export function FeaturedNewsCard({ item }: { item: NewsSummary }): ReactNode {
  const styles = useStyles();
  const { club } = useSession();
  const { details, openItem } = useNewsCard(item);
  return (
    <Card style={styles.card}>
      <Touchable onPress={openItem}>
        <View style={styles.cover}>
          <ServerImage
            url={item.imageUrl}
            style={StyleSheet.absoluteFill}
            fallback={
              <>
                <PitchLines />
                <ClubLogo club={club} size={80} />
              </>
            }
          />
        </View>
        <Stack gap="xs" style={styles.texts}>
          <Caption>{details}</Caption>
          <Typography variant="subheading">{item.title}</Typography>
          {item.excerpt === '' ? null : (
            <Typography color="textMuted" numberOfLines={2}>
              {item.excerpt}
            </Typography>
          )}
        </Stack>
      </Touchable>
    </Card>
  );
}

export function CompactNewsRow({ item }: { item: NewsSummary }): ReactNode {
  const styles = useStyles();
  const { club } = useSession();
  const { details, openItem } = useNewsCard(item);
  return (
    <ListRow
      aria-label={`${item.title}, ${details}`}
      leading={
        <ServerImage
          url={item.imageUrl}
          style={styles.thumbnail}
          fallback={<ClubLogoTile club={club} size={thumbnailSize} />}
        />
      }
      title={item.title}
      subtitle={details}
      hasChevron={false}
      onPress={openItem}
    />
  );
}

export function NationalNewsRow({ title, url, publishedAt }: NationalNewsItem): ReactNode {
  const { openUrl } = useLinkOpener();
  const formatPublicationDay = useFormatPublicationDay();
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={joinDetails(publishedAt && formatPublicationDay(publishedAt), getHostName(url))}
      trailing={<Icon name="open-in-new" size={18} />}
      hasChevron={false}
      onPress={() => openUrl(url)}
    />
  );
}

const useStyles = defineThemedStyles(palette => ({
  card: { marginBottom: spacing.sm },
  cover: {
    aspectRatio: 2.4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.hero,
  },
  texts: { padding: spacing.md },
  thumbnail: {
    width: thumbnailSize,
    height: thumbnailSize,
    borderRadius: radii.control,
    backgroundColor: palette.subtle,
  },
}));
