import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { loadRuntime, type Runtime } from '@data/Runtime';
import type { Services } from '@domain/services/Services';

import { AppNavigation } from './AppNavigation';
import { RuntimeProviders } from './RuntimeProviders';

/** The launch screen covers the app until the device's storage has been read. */
export function App({ services }: { services: Services }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime && (
        <RuntimeProviders runtime={runtime}>
          <AppNavigation />
        </RuntimeProviders>
      )}
    </SafeAreaProvider>
  );
}
