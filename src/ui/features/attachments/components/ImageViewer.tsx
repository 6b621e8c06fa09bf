import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoredFile } from '@stickside/contract';
import { Tag } from '@ui/shared/components';
import { HeroHeader, Screen } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';
import { darkPalette, spacing } from '@ui/shared/theme';

interface ImageViewerProps {
  images: StoredFile[];
  initialIndex: number;
}

export function ImageViewer({ images, initialIndex }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { api, services } = useRuntime();
  const { ImageGallery } = services.views;
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const [index, setIndex] = useState(initialIndex);
  const galleryImages = useMemo(
    () => images.map(({ name, url }) => ({ name, url: api.resolveUrl(url) })),
    [api, images],
  );
  return (
    <Screen hasHero header={<HeroHeader title={images[index]?.name} />}>
      <View style={styles.gallery}>
        <ImageGallery
          images={galleryImages}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          onSwipeToClose={() => navigation.goBack()}
        />
      </View>
      {images.length > 1 && (
        <View style={[styles.position, { bottom }]}>
          <Tag
            tone="hero"
            label={t('files.imagePosition', { position: index + 1, total: images.length })}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: darkPalette.background },
  position: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
