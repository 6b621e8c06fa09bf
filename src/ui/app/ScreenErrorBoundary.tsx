import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Stack } from '@ui/shared/components';
import { useStatusBarStyle } from '@ui/shared/layout';
import { useServices } from '@ui/shared/runtime';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  useStatusBarStyle({ hasHero: false });
  return (
    <Stack style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenFailed')}
        message={t('common.screenFailedHint')}
      />
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      {navigation.canGoBack() && (
        <Button variant="soft" label={t('common.goBack')} onPress={() => navigation.goBack()} />
      )}
    </Stack>
  );
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { errorReporter } = useServices();
  const { name } = useRoute();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={error => void errorReporter.reportError(error, { kind: 'screen', source: name })}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: isolates a render error to the screen that threw it. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

const useStyles = defineThemedStyles(palette => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: palette.background,
  },
}));
