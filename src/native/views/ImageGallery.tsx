import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, type LayoutRectangle } from 'react-native';
import Gallery, { type RenderItemInfo } from 'react-native-awesome-gallery';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ImageGalleryProps } from '@domain/services/NativeViews';

type GalleryImage = ImageGalleryProps['images'][number];

/** The library's default image has no size: it uses the removed `absoluteFillObject`. */
function renderImage({ item, setImageDimensions }: RenderItemInfo<GalleryImage>): ReactElement {
  return (
    <Image
      source={{ uri: item.url }}
      alt={item.name}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onLoad={({ nativeEvent: { source } }) =>
        setImageDimensions({ width: source.width, height: source.height })
      }
    />
  );
}

export function ImageGallery({
  images,
  initialIndex,
  onIndexChange,
  onSwipeToClose,
}: ImageGalleryProps): ReactElement {
  // Without measured dimensions, the library assumes that it fills the window.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <GestureHandlerRootView
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <Gallery
          data={images}
          containerDimensions={{ width: layout.width, height: layout.height }}
          initialIndex={initialIndex}
          numToRender={3}
          keyExtractor={(_image, index) => index}
          renderItem={renderImage}
          onIndexChange={onIndexChange}
          onSwipeToClose={onSwipeToClose}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
