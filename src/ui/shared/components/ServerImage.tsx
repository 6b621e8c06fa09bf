import { useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';

import { useIsOnline, useRuntime } from '../runtime';

interface ServerImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** As the server gave it, relative to its origin. */
  url: string | null | undefined;
  /** Shown when there is no image or it fails to load. */
  fallback: ReactNode;
  /** What a screen reader says. Without it the image is decorative. */
  label?: string;
}

export function ServerImage({ url, fallback, label, ...imageProps }: ServerImageProps): ReactNode {
  const { api } = useRuntime();
  // A recycled row with another URL, or a connection that returns, gets a new attempt.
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
