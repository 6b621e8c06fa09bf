import { useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';

import { useIsOnline, useRuntime } from '../runtime';

interface ServerImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** Relative to the server's origin. */
  url: string | null | undefined;
  /** Rendered when `url` is empty or fails to load. */
  fallback: ReactNode;
  /** The accessibility label. Without it the image is decorative. */
  label?: string;
}

export function ServerImage({ url, fallback, label, ...imageProps }: ServerImageProps): ReactNode {
  const { api } = useRuntime();
  // A failed load is retried when `url` or the online state changes.
  const attemptKey = [url, useIsOnline()].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (!url || attemptKey === failedAttemptKey) return fallback;
  return (
    <Image
      // Without the key, iOS shows a recycled row's previous image until the new one has loaded.
      key={url}
      source={{ uri: api.resolveUrl(url) }}
      accessible={label !== undefined}
      aria-label={label}
      accessibilityIgnoresInvertColors
      onError={() => setFailedAttemptKey(attemptKey)}
      {...imageProps}
    />
  );
}
