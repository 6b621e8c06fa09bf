import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '@domain/services/NativeViews';

import { InvalidSource } from './InvalidSource';

const httpUrlPattern = /^https?:\/\//i;
const inlineFramePattern = /^about:(blank|srcdoc)$/;

export function WebPage({ url, accessibilityLabel, onLoad, onError }: WebPageProps): ReactElement {
  const failedUrl = useRef<string | null>(null);

  function handleError(): void {
    failedUrl.current = url;
    onError();
  }

  function handleLoad(): void {
    // The body of an HTTP error also finishes loading.
    if (failedUrl.current !== url) onLoad();
  }

  // Android does not pass the first URL to `onShouldStartLoadWithRequest`.
  if (!httpUrlPattern.test(url)) return <InvalidSource key={url} onError={onError} />;

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      incognito
      // The library opens a URL outside this list in another app, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        httpUrlPattern.test(request.url) || inlineFramePattern.test(request.url)
      }
      setSupportMultipleWindows={false}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      renderError={() => <View />}
    />
  );
}
