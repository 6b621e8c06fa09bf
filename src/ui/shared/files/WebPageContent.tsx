import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '@data/api/ApiError';

import { QueryContent } from '../layout';
import { useIsOnline, useServices } from '../runtime';
import { defineThemedStyles } from '../theme';

interface WebPageContentProps {
  /** An absolute URL. */
  url: string;
  /** Names the page for screen readers. */
  label: string;
}

/** A web page that fills its parent, with the loading, offline and error states of any screen. */
export function WebPageContent({ url, label }: WebPageContentProps): ReactNode {
  const styles = useStyles();
  const { WebPage } = useServices().views;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  // After a failure while offline, the page loads again when the connection returns.
  if (status === 'failed' && !isOnline) setStatus('loading');

  const pendingQuery = {
    data: undefined,
    error: status === 'failed' ? new ApiError('networkFailure', 'WebPage called onError') : null,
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
          onError={() => setStatus('failed')}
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
