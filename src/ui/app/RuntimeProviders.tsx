import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { startRuntime, type Runtime } from '@data/Runtime';
import { createToastStore, ToastStoreContext } from '@ui/shared/feedback/toastStore';
import { useLanguage } from '@ui/shared/i18n';
import { createI18n } from '@ui/shared/i18n/resources';
import { RuntimeContext } from '@ui/shared/runtime';

function TranslationProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const [toastStore] = useState(createToastStore);
  useEffect(() => startRuntime(runtime), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ToastStoreContext value={toastStore}>
          <TranslationProvider>{children}</TranslationProvider>
        </ToastStoreContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
