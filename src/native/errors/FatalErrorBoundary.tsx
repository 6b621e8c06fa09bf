import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

/**
 * Passes a render error that no screen's boundary caught to the global handler, as a fatal error.
 * Without a boundary, React Native ends the process without calling that handler.
 */
export function FatalErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallback={null} onError={error => ErrorUtils.getGlobalHandler()(error, true)}>
      {children}
    </ErrorBoundary>
  );
}
