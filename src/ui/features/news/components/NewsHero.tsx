import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem, NewsSummary } from '@stickside/contract';
import { ClubLogo, ServerImage, Touchable, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { radii, spacing } from '@ui/shared/theme';

export function NewsHero({ item }: { item: NewsItem | NewsSummary }): ReactNode {
  const { id, title, imageUrl, publishedAt } = item;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatWeekdayAndDate, formatTime } = useFormatters();
  const logo = (
    <View style={styles.logo}>
      <ClubLogo club={useSession().club} size={88} />
    </View>
  );

  function openImage(url: string): void {
    const file = { id, url, name: title, mediaType: 'image/webp' };
    navigation.navigate('AttachmentViewer', { files: [file], initialFileId: id });
  }

  return (
    <>
      {imageUrl ? (
        <Touchable
          aria-label={t('news.enlargeImage')}
          onPress={() => openImage(imageUrl)}
          style={styles.imageButton}
        >
          <ServerImage url={imageUrl} style={styles.image} fallback={logo} />
        </Touchable>
      ) : (
        logo
      )}
      <Typography selectable role="heading" variant="title" color="onHero">
        {title}
      </Typography>
      <Typography color="onHeroMuted">
        {joinDetails(formatWeekdayAndDate(publishedAt), formatTime(publishedAt))}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  // Yoga subtracts a node's own margin from the size that `aspectRatio` gives it.
  imageButton: { marginBottom: spacing.md },
  image: { aspectRatio: 2, borderRadius: radii.card },
});
