import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import YoutubePlayer from 'react-native-youtube-iframe';

import type { VideoPlayerProps } from '@domain/services/NativeViews';

import { InvalidSource } from './InvalidSource';

/** The library writes `videoId` into a script without escaping it. */
const videoIdPattern = /^[\w-]{11}$/;

/** The app id as an HTTPS origin. It is never requested; YouTube requires it as the referrer. */
const referrerUrl = 'https://app.stickside/';

const readyTimeoutMs = 20_000;

export function VideoPlayer({
  videoId,
  height,
  accessibilityLabel,
  onLoad,
  onError,
}: VideoPlayerProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(onError);

  // The library reports nothing when YouTube's script fails to load.
  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => reportError(), readyTimeoutMs);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleReady(): void {
    setIsReady(true);
    onLoad();
  }

  if (!videoIdPattern.test(videoId)) return <InvalidSource key={videoId} onError={onError} />;

  return (
    <YoutubePlayer
      videoId={videoId}
      height={height}
      // Without it the library loads the player page from its author's site.
      useLocalHTML
      baseUrlOverride={referrerUrl}
      onReady={handleReady}
      onError={onError}
      webViewProps={{ accessibilityLabel, onError }}
    />
  );
}
