import { useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ImageGalleryProps } from '@domain/services/NativeViews';

import { GalleryImage } from './GalleryImage';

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
          renderItem={({ item, setImageDimensions }) => (
            <GalleryImage key={item.url} {...item} onLoad={setImageDimensions} />
          )}
          onIndexChange={onIndexChange}
          onSwipeToClose={onSwipeToClose}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
