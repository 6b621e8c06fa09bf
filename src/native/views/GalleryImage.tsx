import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Pressable,
  StyleSheet,
  Text,
  View,
  type ImageLoadEvent,
  type ImageSize,
} from 'react-native';

interface GalleryImageProps {
  url: string;
  name: string;
  onLoad: (size: ImageSize) => void;
}

/** The gallery's background is black in both themes. */
const foregroundColor = 'white';

/** Replaces the library's default image, which has no size: it uses the removed `absoluteFillObject`. */
export function GalleryImage({ url, name, onLoad }: GalleryImageProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function handleLoad({ nativeEvent: { source } }: ImageLoadEvent): void {
    setStatus('loaded');
    onLoad({ width: source.width, height: source.height });
  }

  if (status === 'failed') {
    return (
      <View style={styles.error}>
        <Text role="alert" style={styles.text}>
          {t('common.loadFailed')}
        </Text>
        <Pressable
          role="button"
          onPress={() => setStatus('loading')}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text style={styles.text}>{t('common.retry')}</Text>
        </Pressable>
      </View>
    );
  }

  return (
    <>
      <Image
        source={{ uri: url }}
        alt={name}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          size="large"
          color={foregroundColor}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
  text: {
    fontFamily: 'Figtree-SemiBold',
    fontSize: 17,
    color: foregroundColor,
    textAlign: 'center',
  },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 24,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: foregroundColor,
  },
  pressed: { opacity: 0.6 },
});
