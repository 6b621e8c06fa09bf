import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '@data/api/ApiError';
import type { WebPageProps } from '@domain/services/NativeViews';

import { QueryContent } from '../layout';
import { useIsOnline, useServices } from '../runtime';
import { defineThemedStyles } from '../theme';

interface WebPageContentProps extends Pick<WebPageProps, 'onLinkPress'> {
  /** An absolute URL. */
  url: string;
  /** Names the page for screen readers. */
  label: string;
}

/** A web page that fills its parent, with the loading, offline and error states of any screen. */
export function WebPageContent({ url, label, onLinkPress }: WebPageContentProps): ReactNode {
  const styles = useStyles();
  const { WebPage } = useServices().views;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [errorCode, setErrorCode] = useState<'networkFailure' | 'notFound'>('networkFailure');
  // After a failure while offline, the page loads again when the connection returns.
  if (status === 'failed' && !isOnline) setStatus('loading');

  function handleError(statusCode?: number): void {
    setErrorCode(statusCode === 404 ? 'notFound' : 'networkFailure');
    setStatus('failed');
  }

  const pendingQuery = {
    data: undefined,
    error: status === 'failed' ? new ApiError(errorCode, 'WebPage called onError') : null,
    refetch() {
      setStatus('loading');
      return Promise.resolve({ error: null });
    },
  };
  return (
    <View style={styles.container}>
      {(status === 'loaded' || (status === 'loading' && isOnline)) && (
        <WebPage
          url={url}
          accessibilityLabel={label}
          onLoad={() => setStatus(current => (current === 'failed' ? current : 'loaded'))}
          onError={handleError}
          onLinkPress={onLinkPress}
        />
      )}
      {status !== 'loaded' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <QueryContent query={pendingQuery}>{() => null}</QueryContent>
        </View>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  container: { flex: 1 },
  overlay: { overflow: 'hidden', backgroundColor: palette.background },
}));
