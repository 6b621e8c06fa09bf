import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '@domain/services/NativeViews';

import { InvalidSource } from './InvalidSource';

const httpUrlPattern = /^https?:\/\//i;
const inlineFramePattern = /^about:(blank|srcdoc)$/;

export function WebPage({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  onLinkPress,
}: WebPageProps): ReactElement {
  const failedUrl = useRef<string | null>(null);

  function handleError(statusCode?: number): void {
    failedUrl.current = url;
    onError(statusCode);
  }

  function handleLoad(): void {
    // The body of an HTTP error also finishes loading.
    if (failedUrl.current !== url) onLoad();
  }

  function shouldLoadUrl(requestUrl: string): boolean {
    if (!httpUrlPattern.test(requestUrl)) return inlineFramePattern.test(requestUrl);
    // iOS also passes the first URL, and a link within a PDF as that URL with a fragment.
    if (!onLinkPress || requestUrl.split('#')[0] === url) return true;
    onLinkPress(requestUrl);
    return false;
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
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      setSupportMultipleWindows={false}
      onLoad={handleLoad}
      onError={() => handleError()}
      onHttpError={event => handleError(event.nativeEvent.statusCode)}
      onRenderProcessGone={() => handleError()}
      onContentProcessDidTerminate={() => handleError()}
      renderError={() => <View />}
    />
  );
}
