import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsSummary } from '@stickside/contract';
import {
  Caption,
  Card,
  ClubLogo,
  ClubLogoTile,
  ListRow,
  PitchLines,
  ServerImage,
  Stack,
  Touchable,
  Typography,
} from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

import { useFormatPublicationDay } from '../hooks/useFormatPublicationDay';

const thumbnailSize = 56;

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
